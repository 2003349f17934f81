import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import type { PageLayout, PdfGenerator } from '../PdfGenerator';
import { createSerialQueue } from '../serialQueue';
import { fileSystem } from './fileSystem';

// Longer than Android's own 30 s timeout. iOS never settles after a load failure.
const CONVERSION_TIMEOUT_MS = 45_000;

// iOS takes its margin from the padding option. This rule prevents a second
// margin in the WebKit versions that apply `@page`.
const IOS_MARGIN_RESET = '<style>@page { margin: 0; }</style>';

// Android rejects a concurrent call, and iOS discards the earlier promise.
const enqueueConversion = createSerialQueue();

function rejectAfterTimeout<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`generatePDF exceeded ${CONVERSION_TIMEOUT_MS} ms`));
    }, CONVERSION_TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function convertHtml(html: string, layout: PageLayout): Promise<string> {
  const { filePath } = await rejectAfterTimeout(
    generatePDF({
      html: Platform.OS === 'ios' ? html + IOS_MARGIN_RESET : html,
      width: layout.width,
      height: layout.height,
      // Android ignores the remaining options.
      padding: layout.margin,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    }),
  );
  // iOS resolves after a failed write, in which case getFileSize rejects.
  if ((await fileSystem.getFileSize(filePath)) === 0) {
    await fileSystem.deletePath(filePath);
    throw new Error('generatePDF wrote 0 bytes');
  }
  return filePath;
}

export const pdfGenerator: PdfGenerator = {
  generatePdf: (html, layout) =>
    enqueueConversion(() => convertHtml(html, layout)),
};
