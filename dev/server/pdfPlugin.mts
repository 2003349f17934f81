import { json } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import type { PageLayout } from '../../src/platform/PdfGenerator';
import { printPdf } from './printPdf.mts';

function addPdfRoute({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use('/print-pdf', async (request, response, next) => {
    try {
      const { html, layout } = (await json(request)) as {
        html: string;
        layout: PageLayout;
      };
      response.end(await printPdf(html, layout));
    } catch (error) {
      next(error);
    }
  });
}

/** A page cannot print itself to a file, so the preview's PdfGenerator calls this route. */
export function createPdfPlugin(): Plugin {
  return {
    name: 'print-pdf',
    configureServer: addPdfRoute,
    configurePreviewServer: addPdfRoute,
  };
}
