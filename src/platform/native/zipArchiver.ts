import { BEST_SPEED, subscribe, zip } from 'react-native-zip-archive';
import { createSerialQueue } from '../serialQueue';
import type { ZipArchiver } from '../ZipArchiver';

// iOS progress events do not identify their archive, so only one runs at a time.
const enqueueArchive = createSerialQueue();

export const zipArchiver: ZipArchiver = {
  zipDirectory: (sourceDirectory, outputPath, onProgress) =>
    enqueueArchive(async () => {
      const subscription = subscribe(({ progress }) => onProgress(progress));
      try {
        // Photos and PDFs are already compressed.
        await zip(sourceDirectory, outputPath, BEST_SPEED);
      } finally {
        subscription.remove();
      }
    }),
};
