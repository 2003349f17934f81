import { useDialogs } from '../../../hooks/useDialogs';
import { useFileDelivery } from '../../../hooks/useFileDelivery';
import { useProgressDialog } from '../../../hooks/useProgressDialog';
import { useServices } from '../../../hooks/useServices';
import { exportAttachmentArchive } from '../../../services/report/exportAttachmentArchive';
import type { ReportOptions } from '../../../services/report/reportData';

/** Returns the function that builds an evidence pack and offers to save or share it. */
export function useArchiveExport(): (
  options: ReportOptions,
) => Promise<unknown> {
  const services = useServices();
  const { runWithErrorDialog } = useDialogs();
  const { offerFile } = useFileDelivery();
  const runWithProgress = useProgressDialog();

  return options =>
    runWithErrorDialog(
      async () => {
        const file = await runWithProgress(
          { icon: 'archive', tone: 'info', title: 'Packing your evidence' },
          control => exportAttachmentArchive(services, options, control),
        );
        if (file) {
          await offerFile(file, 'Evidence pack');
        }
      },
      {
        title: 'Couldn’t make the evidence pack',
        message:
          'No file was saved. Free up some space or choose fewer tasks, then try again.',
      },
    );
}
