import { applyBackup } from '../src/services/backup/applyBackup';
import { exportBackup } from '../src/services/backup/exportBackup';
import { readBackup } from '../src/services/backup/readBackup';
import { pickDocuments } from '../src/services/pickedFiles';
import { runInTemporaryDirectory } from '../src/services/temporaryFiles';
import type { TestContext } from './createTestContext';
import { UNINTERRUPTED_CONTROL } from './operationHelpers';

export async function exportBackupBytes(context: TestContext) {
  const file = await exportBackup(context, UNINTERRUPTED_CONTROL);
  const bytes = Buffer.from(context.fileSystem.readBytes(file.path));
  await file.releaseFile();
  return bytes;
}

/** Picks, validates and applies content, as a user who confirms the preview does. */
export function restoreBackupContent(
  context: TestContext,
  content: Uint8Array | string,
  control = UNINTERRUPTED_CONTROL,
) {
  context.documentPicker.selection = [
    { filename: 'backup.json', bytes: Buffer.from(content) },
  ];
  return runInTemporaryDirectory(context.fileSystem, async directory => {
    const [file] = await pickDocuments(context, { allowMultiple: false });
    await applyBackup(
      context,
      await readBackup(context.fileSystem, file, directory, control),
      control,
    );
  });
}
