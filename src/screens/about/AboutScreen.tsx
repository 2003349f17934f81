import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Card } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Text } from '../../components/ui/Text';
import { SPACING, type Tone } from '../../theme';

const TOPICS: readonly {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
}[] = [
  {
    icon: 'checkmark-done',
    tone: 'primary',
    title: 'What it does',
    text: 'Handback keeps your move-out tasks, deadlines, receipts and refunds together. Every feature is free, with no account and no ads.',
  },
  {
    icon: 'hand-left',
    tone: 'warning',
    title: 'What it doesn’t do',
    text: 'It only organises what you enter. It does not cancel services, recover money, give legal advice or know your country’s legal deadlines.',
  },
  {
    icon: 'lock-closed',
    tone: 'secondary',
    title: 'Only on this phone',
    text: 'Your records and files are encrypted on this phone, with no cloud sync. Files that you export are not encrypted.',
  },
  {
    icon: 'download',
    tone: 'info',
    title: 'Keep a backup',
    text: 'Your phone’s own backup does not include Handback. Export a backup before replacing a move, switching phones or uninstalling.',
  },
  {
    icon: 'alarm',
    tone: 'neutral',
    title: 'Reminders can be late',
    text: 'Delivery depends on your phone’s notification, focus and battery settings.',
  },
];

export function AboutScreen(): ReactElement {
  return (
    <ScrollScreen title="About Handback">
      {TOPICS.map(({ icon, tone, title, text }) => (
        <Card key={title} style={styles.card}>
          <IconCircle icon={icon} tone={tone} />
          <View style={styles.texts}>
            <Text variant="rowTitle" role="heading">
              {title}
            </Text>
            <Text variant="small" color="textSecondary">
              {text}
            </Text>
          </View>
        </Card>
      ))}
      <Text variant="caption" color="textSecondary" isCentered>
        Roboto is used under the SIL Open Font License, and Ionicons under the
        MIT License.
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  texts: { flex: 1, gap: SPACING.xxs },
});
