import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { Task } from '../../../domain/records';

/** Longer text can be truncated in the screen header, so this card repeats it. */
const MAX_HEADER_TEXT_LENGTH = 28;

function omitShortText(text: string | null): string | null {
  return text && text.length > MAX_HEADER_TEXT_LENGTH ? text : null;
}

export function DetailsCard({ task }: { task: Task }): ReactElement | null {
  const details = [
    { label: 'Title', text: omitShortText(task.title) },
    { label: 'Provider', text: omitShortText(task.provider) },
    { label: 'Reference', text: task.reference },
    { label: 'Notes', text: task.notes },
  ].filter(({ text }) => text !== null);
  if (details.length === 0) {
    return null;
  }
  return (
    <Card title="Details">
      {details.map(({ label, text }) => (
        <View key={label}>
          <Text variant="captionStrong" color="textSecondary">
            {label}
          </Text>
          <Text variant="small" selectable>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}
