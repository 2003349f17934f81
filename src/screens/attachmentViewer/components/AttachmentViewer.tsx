import { useCallback, type ReactElement } from 'react';
import { FileActions } from '../../../components/files/FileActions';
import { PdfViewer } from '../../../components/files/PdfViewer';
import { ScreenContainer } from '../../../components/layout/ScreenContainer';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { PendingFileState } from '../../../components/files/PendingFileState';
import { formatShortDate } from '../../../domain/dates';
import { formatFileSize } from '../../../domain/fileSizes';
import { joinLabels } from '../../../domain/labels';
import type { Attachment } from '../../../domain/records';
import { useAmountFormat } from '../../../hooks/useMove';
import { useOutputFile } from '../../../hooks/useOutputFile';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { exportAttachment } from '../../../services/attachments/attachments';
import { getLocalDate } from '../../../services/time';
import { AttachmentToolbar } from './AttachmentToolbar';
import { ImageViewer } from './ImageViewer';

interface AttachmentViewerProps {
  attachment: Attachment;
  onSelect(attachmentId: string): void;
}

export function AttachmentViewer({
  attachment,
  onSelect,
}: AttachmentViewerProps): ReactElement {
  const services = useServices();
  const today = useToday();
  const { decimalSeparator } = useAmountFormat();
  const { file, hasFailed, retryCreation } = useOutputFile(
    useCallback(
      () => exportAttachment(services, attachment),
      [services, attachment],
    ),
  );
  const isPdf = attachment.mimeType === 'application/pdf';
  const subtitle = joinLabels([
    `Added ${formatShortDate(getLocalDate(services, attachment.createdAt), today)}`,
    formatFileSize(attachment.sizeBytes, decimalSeparator),
  ]);

  return (
    <ScreenContainer
      footer={
        <>
          <AttachmentToolbar attachment={attachment} onSelect={onSelect} />
          <FileActions file={file} savedMessage="File saved" />
        </>
      }
    >
      <ScreenHeader title={attachment.filename} subtitle={subtitle} />
      {!file && (
        <PendingFileState
          loadingMessage="Opening the file"
          failureTitle="Couldn’t open the file"
          hasFailed={hasFailed}
          onRetry={retryCreation}
        />
      )}
      {file &&
        (isPdf ? (
          <PdfViewer path={file.path} />
        ) : (
          <ImageViewer
            uri={services.fileSystem.getFileUri(file.path)}
            label={attachment.filename}
          />
        ))}
    </ScreenContainer>
  );
}
