import type { PageLayout, PdfGenerator } from '../../src/platform/PdfGenerator';
import type { FakeFileSystem } from './fileSystem';

interface FakePdfGenerator extends PdfGenerator {
  requests: { html: string; layout: PageLayout }[];
}

export function createFakePdfGenerator(
  fileSystem: FakeFileSystem,
): FakePdfGenerator {
  const requests: FakePdfGenerator['requests'] = [];
  return {
    requests,
    async generatePdf(html, layout) {
      requests.push({ html, layout });
      return fileSystem.writeTemporaryFile(
        new TextEncoder().encode(`%PDF-1.7\n${html}`),
      );
    },
  };
}
