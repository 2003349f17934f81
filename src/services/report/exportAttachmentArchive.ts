import { getExportFilename, sanitizePathSegment } from '../../domain/filenames';
import { writeBlobToFile } from '../blobs';
import { reportCheckpoint, type OperationControl } from '../operations';
import { createOutputFile, type OutputFile } from '../outputFiles';
import type { ServiceContext } from '../ServiceContext';
import { runInTemporaryDirectory } from '../temporaryFiles';
import { getReportFilename, writeReportPdf } from './exportReport';
import {
  readClosureReport,
  type ClosureReport,
  type ReportOptions,
} from './reportData';

/** The part of the progress bar that decrypting takes; zipping takes the rest. */
const DECRYPTION_FRACTION = 0.7;

/** A ZIP file of the closure report and one directory of originals per task. */
type AttachmentArchive = OutputFile;

async function writeAttachments(
  context: ServiceContext,
  { tasks }: ClosureReport,
  outputDirectory: string,
  control: OperationControl,
): Promise<void> {
  const totalCount = tasks.flatMap(({ attachments }) => attachments).length;
  let writtenCount = 0;
  for (const [index, { task, attachments }] of tasks.entries()) {
    if (attachments.length === 0) {
      continue;
    }
    // The task's number in the report also keeps equal titles apart.
    const taskNumber = String(index + 1).padStart(
      String(tasks.length).length,
      '0',
    );
    const taskDirectory = `${outputDirectory}/${taskNumber} ${sanitizePathSegment(task.title)}`;
    await context.fileSystem.createDirectory(taskDirectory);

    const usedFilenames: string[] = [];
    for (const attachment of attachments) {
      const filename = getExportFilename(attachment, usedFilenames);
      usedFilenames.push(filename);
      await writeBlobToFile(
        context,
        attachment.blobId,
        `${taskDirectory}/${filename}`,
      );
      writtenCount += 1;
      reportCheckpoint(
        control,
        (DECRYPTION_FRACTION * writtenCount) / totalCount,
      );
    }
  }
}

/** Has no size limit, so originals can always leave the app. */
export async function exportAttachmentArchive(
  context: ServiceContext,
  options: ReportOptions,
  control: OperationControl,
): Promise<AttachmentArchive> {
  const report = readClosureReport(context, options);
  return createOutputFile(
    context,
    getReportFilename(report, 'evidence pack', 'zip'),
    'application/zip',
    path =>
      runInTemporaryDirectory(context.fileSystem, async directory => {
        await writeReportPdf(
          context,
          report,
          `${directory}/Closure report.pdf`,
        );
        await writeAttachments(context, report, directory, control);
        await context.zipArchiver.zipDirectory(directory, path, fraction =>
          control.setProgress(
            DECRYPTION_FRACTION + (1 - DECRYPTION_FRACTION) * fraction,
          ),
        );
        reportCheckpoint(control, 1);
      }),
  );
}
