import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlays } from '../../../components/modals/overlayContexts';
import { IconButton } from '../../../components/ui/IconButton';
import { SplitRow } from '../../../components/ui/SplitRow';
import { Text } from '../../../components/ui/Text';
import type { Attachment } from '../../../domain/records';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import {
  deleteAttachment,
  listTaskAttachments,
} from '../../../services/attachments/attachments';
import { SPACING } from '../../../theme';
import { RenameSheet } from './RenameSheet';

interface AttachmentToolbarProps {
  attachment: Attachment;
  onSelect(attachmentId: string): void;
}

export function AttachmentToolbar({
  attachment,
  onSelect,
}: AttachmentToolbarProps): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const { presentOverlay } = useOverlays();
  const { confirmDeletion, runWrite } = useDialogs();
  const siblings = useDatabaseQuery(database =>
    listTaskAttachments(database, attachment.taskId),
  );
  const index = siblings.indexOf(attachment);
  const previousId = siblings[index - 1]?.id;
  const nextId = siblings[index + 1]?.id;

  const openRenameSheet = (): Promise<unknown> =>
    presentOverlay(onClose => (
      <RenameSheet attachment={attachment} onClose={onClose} />
    ));

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmDeletion(
      'Delete this attachment?',
      `“${attachment.filename}” is deleted from Handback for good.`,
    );
    if (
      isConfirmed &&
      (await runWrite(
        () => deleteAttachment(services, attachment.id),
        'Attachment deleted',
      ))
    ) {
      navigation.goBack();
    }
  }

  return (
    <SplitRow style={styles.toolbar}>
      <IconButton
        icon="create-outline"
        color="primary"
        label="Rename"
        onPress={openRenameSheet}
      />
      {siblings.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label="Previous attachment"
            isDisabled={!previousId}
            onPress={() => previousId && onSelect(previousId)}
          />
          <Text variant="small" color="textSecondary" isNumeric>
            {index + 1} of {siblings.length}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next attachment"
            isDisabled={!nextId}
            onPress={() => nextId && onSelect(nextId)}
          />
        </View>
      )}
      <IconButton
        icon="trash-outline"
        label="Delete"
        color="error"
        onPress={handleDelete}
      />
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    marginTop: -SPACING.sm,
    marginHorizontal: -SPACING.md,
    columnGap: 0,
  },
  pager: { flexDirection: 'row', alignItems: 'center' },
});
