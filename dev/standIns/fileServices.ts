import { bytesToHex } from '@noble/hashes/utils';
import type { ExportFile } from '../../src/platform/FileExporter';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import type { FakeDeviceServices } from '../../test/fakes/deviceServices';
import {
  chooseFiles,
  createBlob,
  downloadBlob,
  readBlobBytes,
  resizeToJpeg,
} from './browserFiles';

type FileServices = Pick<
  PlatformServices,
  | 'camera'
  | 'documentPicker'
  | 'fileExporter'
  | 'fileSystem'
  | 'imageResizer'
  | 'pdfGenerator'
  | 'photoPicker'
>;

/** Connects the in-memory file system to the browser's file dialog and downloads. */
export function createFileServices({
  camera,
  documentPicker,
  fileExporter,
  fileSystem,
}: FakeDeviceServices): FileServices {
  const readBlob = (path: string): Blob =>
    createBlob(fileSystem.readBytes(path));
  const downloadFile = ({ path }: ExportFile): void =>
    downloadBlob(readBlob(path), path.slice(path.lastIndexOf('/') + 1));
  const urisByPath = new Map<string, string>();

  async function writeResizedImage(
    image: Blob,
    maxDimensionPx: number,
  ): Promise<string> {
    return fileSystem.writeTemporaryFile(
      await resizeToJpeg(image, maxDimensionPx),
    );
  }

  return {
    fileSystem: {
      ...fileSystem,
      async calculateSha256(path) {
        const digest = await crypto.subtle.digest(
          'SHA-256',
          fileSystem.readBytes(path).slice(),
        );
        return bytesToHex(new Uint8Array(digest));
      },
      getFileUri(path) {
        const uri = urisByPath.get(path) ?? URL.createObjectURL(readBlob(path));
        urisByPath.set(path, uri);
        return uri;
      },
    },
    camera: {
      ...camera,
      async capturePhoto(maxDimensionPx) {
        if (camera.result === 'permission_denied') {
          return { status: camera.result };
        }
        const [file] = await chooseFiles('image/*', false);
        return file
          ? {
              status: 'captured',
              path: await writeResizedImage(file, maxDimensionPx),
            }
          : { status: 'cancelled' };
      },
    },
    photoPicker: {
      async pickPhotos(maxDimensionPx) {
        const files = await chooseFiles('image/*', true);
        return Promise.all(
          files.map(async file => ({
            filename: file.name,
            path: await writeResizedImage(file, maxDimensionPx),
          })),
        );
      },
    },
    documentPicker: {
      ...documentPicker,
      async pickDocuments(options) {
        const files = await chooseFiles('', options.allowMultiple);
        documentPicker.selection = await Promise.all(
          files.map(async file => ({
            filename: file.name,
            bytes: await readBlobBytes(file),
          })),
        );
        return documentPicker.pickDocuments(options);
      },
    },
    imageResizer: {
      resizeImage: (path, maxDimensionPx) =>
        writeResizedImage(readBlob(path), maxDimensionPx),
    },
    fileExporter: {
      ...fileExporter,
      async saveFile(file) {
        downloadFile(file);
        return 'saved';
      },
      shareFile: async file => downloadFile(file),
      shareText: async ({ subject, message }) =>
        downloadBlob(new Blob([message]), `${subject}.txt`),
    },
    pdfGenerator: {
      async generatePdf(html, layout) {
        const response = await fetch('/print-pdf', {
          method: 'POST',
          body: JSON.stringify({ html, layout }),
        });
        if (!response.ok) {
          throw new Error(`/print-pdf returned status ${response.status}`);
        }
        return fileSystem.writeTemporaryFile(
          await readBlobBytes(await response.blob()),
        );
      },
    },
  };
}
