import { sanitizePathSegment } from '../../domain/filenames';
import type { PageLayout } from '../../platform/PdfGenerator';
import { createOutputFile, type OutputFile } from '../outputFiles';
import type { ServiceContext } from '../ServiceContext';
import { deleteTemporaryPath } from '../temporaryFiles';
import {
  readClosureReport,
  type ClosureReport,
  type ReportOptions,
} from './reportData';
import { renderReportHtml } from './reportHtml';
import { PAGE_MARGIN_PT } from './reportStyles';

const A4_LAYOUT: PageLayout = {
  width: 595,
  height: 842,
  margin: PAGE_MARGIN_PT,
};
const LETTER_LAYOUT: PageLayout = {
  width: 612,
  height: 792,
  margin: PAGE_MARGIN_PT,
};

/** Regions whose standard paper is US Letter. */
const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(
  ' ',
);

export async function writeReportPdf(
  { fileSystem, localization, pdfGenerator }: ServiceContext,
  report: ClosureReport,
  outputPath: string,
): Promise<void> {
  const layout = LETTER_COUNTRY_CODES.includes(localization.getCountryCode())
    ? LETTER_LAYOUT
    : A4_LAYOUT;
  const generatedPath = await pdfGenerator.generatePdf(
    renderReportHtml(report),
    layout,
  );
  try {
    await fileSystem.moveFile(generatedPath, outputPath);
  } finally {
    await deleteTemporaryPath(fileSystem, generatedPath);
  }
}

/** Names the file after its one task, or else after the move. */
export function getReportFilename(
  { move, tasks, date }: ClosureReport,
  description: string,
  extension: string,
): string {
  const subject = (tasks.length === 1 && tasks[0]?.task.title) || move.name;
  return `${sanitizePathSegment(subject)} ${description} ${date}.${extension}`;
}

export async function exportReport(
  context: ServiceContext,
  options: ReportOptions,
): Promise<OutputFile> {
  const report = readClosureReport(context, options);
  return createOutputFile(
    context,
    getReportFilename(report, 'closure report', 'pdf'),
    'application/pdf',
    path => writeReportPdf(context, report, path),
  );
}
