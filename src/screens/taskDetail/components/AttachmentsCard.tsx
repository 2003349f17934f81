import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { MAX_ATTACHMENTS_PER_TASK } from '../../../domain/records';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listTaskAttachments } from '../../../services/attachments/attachments';
import { SPACING } from '../../../theme';
import { useAttachmentSources } from '../hooks/useAttachmentSources';
import { AttachmentTile } from './AttachmentTile';

export const AttachmentsCard = memo(
  ({ taskId }: { taskId: string }): ReactElement => {
    const attachments = useDatabaseQuery(database =>
      listTaskAttachments(database, taskId),
    );
    const { attachFromCamera, attachFromPhotos, attachFromFiles } =
      useAttachmentSources(
        taskId,
        MAX_ATTACHMENTS_PER_TASK - attachments.length,
      );
    return (
      <Card
        title="Attachments"
        accessory={
          attachments.length > 0 && (
            <Text variant="small" color="textSecondary">
              {attachments.length} of {MAX_ATTACHMENTS_PER_TASK}
            </Text>
          )
        }
      >
        {attachments.length === 0 ? (
          <Text variant="small" color="textSecondary">
            Keep receipts, letters and photos here: JPEG, PNG, HEIC or PDF, up
            to 15 MB each.
          </Text>
        ) : (
          <View style={styles.grid}>
            {attachments.map(attachment => (
              <AttachmentTile key={attachment.id} attachment={attachment} />
            ))}
          </View>
        )}
        <ButtonRow>
          <Button
            label="Camera"
            icon="camera-outline"
            variant="tinted"
            onPress={attachFromCamera}
          />
          <Button
            label="Photos"
            icon="images-outline"
            variant="tinted"
            onPress={attachFromPhotos}
          />
          <Button
            label="Choose file"
            icon="attach"
            variant="tinted"
            onPress={attachFromFiles}
          />
        </ButtonRow>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
});
