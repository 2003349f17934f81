import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import type {
  Rejection,
  RejectionReason,
} from '../../../services/attachments/attachFiles';

const REASON_LABELS: Record<RejectionReason, string> = {
  unsupported_type: 'Unsupported file type',
  too_large: 'File too large (max 15 MB)',
  limit_reached: 'Too many files (max 30 per task)',
  empty: 'The file is empty',
  unreadable: 'The file couldn’t be read',
  write_failed: 'Couldn’t be saved. Check for free space',
};

export function RejectionList({
  rejections,
}: {
  rejections: readonly Rejection[];
}): ReactElement[] {
  return rejections.map(({ filename, reason }, index) => (
    <View key={index} accessible>
      <Text variant="smallMedium">{filename}</Text>
      <Text variant="small" color="error">
        {REASON_LABELS[reason]}
      </Text>
    </View>
  ));
}
