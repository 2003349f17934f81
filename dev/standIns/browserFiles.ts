/** Opens the browser's file dialog. Resolves [] on cancel. */
export function chooseFiles(
  accept: string,
  allowMultiple: boolean,
): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple: allowMultiple,
    });
    input.addEventListener('change', () => {
      // The benchmark excludes the time that the dialog was open.
      performance.mark('interaction-start');
      resolve([...(input.files ?? [])]);
    });
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBlob(bytes: Uint8Array): Blob {
  return new Blob([bytes.slice()]);
}

export function downloadBlob(blob: Blob, filename: string): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: filename,
  }).click();
}

/** Rejects when the browser cannot decode image. */
export async function resizeToJpeg(
  image: Blob,
  maxDimensionPx: number,
): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(
    1,
    maxDimensionPx / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    bitmap.width * scale,
    bitmap.height * scale,
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return readBlobBytes(await canvas.convertToBlob({ type: 'image/jpeg' }));
}
