import type { ExportFile, FileExporter } from '../../src/platform/FileExporter';
import type { FakeFileSystem } from './fileSystem';

interface ExportedFile {
  filename: string;
  mimeType: string;
  bytes: Uint8Array;
}

interface FakeFileExporter extends FileExporter {
  saveResult: 'saved' | 'cancelled';
  savedFiles: ExportedFile[];
  sharedFiles: ExportedFile[];
  sharedTexts: { subject: string; message: string }[];
}

export function createFakeFileExporter(
  fileSystem: FakeFileSystem,
): FakeFileExporter {
  function readExportedFile({ path, mimeType }: ExportFile): ExportedFile {
    return {
      filename: path.slice(path.lastIndexOf('/') + 1),
      mimeType,
      bytes: fileSystem.readBytes(path),
    };
  }
  const exporter: FakeFileExporter = {
    saveResult: 'saved',
    savedFiles: [],
    sharedFiles: [],
    sharedTexts: [],
    async saveFile(file) {
      if (exporter.saveResult === 'saved') {
        exporter.savedFiles.push(readExportedFile(file));
      }
      return exporter.saveResult;
    },
    async shareFile(file) {
      exporter.sharedFiles.push(readExportedFile(file));
    },
    cancelOpenSheet: () => undefined,
    async shareText(content) {
      exporter.sharedTexts.push(content);
    },
  };
  return exporter;
}
