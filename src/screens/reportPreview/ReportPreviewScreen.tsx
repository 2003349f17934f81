import { useCallback, type ReactElement } from 'react';
import type { ScreenProps } from '../../app/navigation/routes';
import { FileActions } from '../../components/files/FileActions';
import { PdfViewer } from '../../components/files/PdfViewer';
import { PendingFileState } from '../../components/files/PendingFileState';
import { ScreenContainer } from '../../components/layout/ScreenContainer';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { formatCount } from '../../domain/labels';
import { useOutputFile } from '../../hooks/useOutputFile';
import { useServices } from '../../hooks/useServices';
import { exportReport } from '../../services/report/exportReport';

export function ReportPreviewScreen({
  route: { params },
}: ScreenProps<'ReportPreview'>): ReactElement {
  const services = useServices();
  const { file, hasFailed, retryCreation } = useOutputFile(
    useCallback(() => exportReport(services, params), [services, params]),
  );
  return (
    <ScreenContainer
      footer={<FileActions file={file} savedMessage="Report saved" />}
    >
      <ScreenHeader
        title="Report preview"
        subtitle={`${formatCount(params.taskIds.length, 'task')} · Not encrypted`}
      />
      {file ? (
        <PdfViewer path={file.path} />
      ) : (
        <PendingFileState
          loadingMessage="Preparing your report"
          failureTitle="Couldn’t make the report"
          hasFailed={hasFailed}
          onRetry={retryCreation}
        />
      )}
    </ScreenContainer>
  );
}
