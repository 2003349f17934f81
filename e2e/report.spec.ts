import { expect, test, type Page } from '@playwright/test';
import { downloadFile, openScenario, pressButtons } from './actions';

/** Saves the scenario's report, which Chromium prints, and reads the PDF back. */
async function readSavedReport(page: Page, scenario: string) {
  await openScenario(page, scenario);
  await pressButtons(
    page,
    'Reports & backup',
    /^Closure report/,
    'Preview report',
  );
  const { bytes } = await downloadFile(page, 'Save a copy');

  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  let text = '';
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    text += items.map(item => item.str).join('');
  }
  return {
    text: text.normalize('NFKC'),
    hasImages: /\/Subtype\s*\/Image/.test(bytes.toString('latin1')),
  };
}

test('acceptance 10: the PDF lists attachment filenames and contains no images', async ({
  page,
}) => {
  const { text, hasImages } = await readSavedReport(page, 'sample');

  expect(text).toMatch(/Carpet\.jpg.*Kitchen\.jpg.*Handover\.pdf/);
  expect(hasImages).toBe(false);
});

test('the PDF keeps an 11-digit amount whole', async ({ page }) => {
  const { text } = await readSavedReport(page, 'maximum');

  expect(text).toContain('EUR 99,999,999,999.99');
});
