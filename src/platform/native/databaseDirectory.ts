import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs, ios } = ReactNativeBlobUtil;

async function ensureDirectory(directory: string): Promise<void> {
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // mkdir rejects when directory exists.
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
}

/**
 * Resolves an existing, app-private directory that system backups skip, because
 * the database key cannot leave the device.
 */
export async function prepareDatabaseDirectory(): Promise<string> {
  if (Platform.OS === 'android') {
    // AndroidManifest.xml excludes all app data from backup and device transfer.
    const directory = `${fs.dirs.DocumentDir}/database`;
    await ensureDirectory(directory);
    return directory;
  }
  // Not "Application Support": excludeFromBackupKey does not encode spaces.
  const directory = `${fs.dirs.LibraryDir}/Database`;
  await ensureDirectory(directory);
  await ios.excludeFromBackupKey(directory);
  return directory;
}
