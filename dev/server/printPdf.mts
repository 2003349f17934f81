import { chromium } from '@playwright/test';
import { findChromiumPath } from '../../scripts/findChromium.mts';
import type { PageLayout } from '../../src/platform/PdfGenerator';

const POINTS_PER_INCH = 72;

/** Prints html with Chromium, the engine that Android's WebView also uses. */
export async function printPdf(
  html: string,
  layout: PageLayout,
): Promise<Uint8Array> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({
      width: `${layout.width / POINTS_PER_INCH}in`,
      height: `${layout.height / POINTS_PER_INCH}in`,
    });
  } finally {
    await browser.close();
  }
}
