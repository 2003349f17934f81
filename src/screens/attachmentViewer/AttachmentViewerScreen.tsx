import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/navigation/routes';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { AttachmentViewer } from './components/AttachmentViewer';

export function AttachmentViewerScreen({
  navigation,
  route,
}: ScreenProps<'AttachmentViewer'>): ReactElement | null {
  const attachment = useDatabaseQuery(database =>
    database.getRecord('attachments', route.params.attachmentId),
  );
  // Deleting the attachment removes this screen from the stack.
  return (
    attachment && (
      <AttachmentViewer
        attachment={attachment}
        onSelect={attachmentId => navigation.setParams({ attachmentId })}
      />
    )
  );
}
