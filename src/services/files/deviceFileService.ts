import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createUniqueName } from '../../utils/names';
import type { FileFailure, FileService, OutgoingFile } from './FileService';

/** The subdirectory of the cache into which expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
const SHARE_DIRECTORY_NAME = 'Share';

// Each list has the Android code, then the iOS code.
const CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
const DENIED_CODES = ['ERR_INVALID_PERMISSION', 'ERR_MISSING_PERMISSION'];

function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

function classifyFailure(error: unknown): FileFailure {
  return hasErrorCode(error, DENIED_CODES) ? 'denied' : 'failed';
}

function removeCacheDirectory(name: string): void {
  try {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  } catch {
    // The next launch tries again, and the system may clear the cache at any time.
  }
}

function writeNewFile(directory: Directory, { baseName, extension, mimeType, bytes }: OutgoingFile): File {
  const takenBaseNames = directory
    .list()
    .filter(({ name }) => name.toLowerCase().endsWith(extension))
    .map(({ name }) => name.slice(0, -extension.length));
  const file = directory.createFile(
    createUniqueName(baseName, takenBaseNames, Infinity) + extension,
    mimeType,
  );
  file.write(bytes);
  return file;
}

export const deviceFileService: FileService = {
  async pickFile(maxByteCount) {
    try {
      // Android reads the picked file in place, because Expo Go has no permission for the picker's copy.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: Platform.OS === 'ios' });
      if (result.canceled) return { kind: 'cancelled' };
      const [{ name, uri }] = result.assets;
      const file = new File(uri);
      if (file.size > maxByteCount) return { kind: 'too_large' };
      // An Android document provider can report a size of 0 for a file that it has not downloaded.
      const bytes = await file.bytes();
      return bytes.length > maxByteCount ? { kind: 'too_large' } : { kind: 'picked', name, bytes };
    } catch (error) {
      return { kind: classifyFailure(error) };
    } finally {
      removeCacheDirectory(PICKER_DIRECTORY_NAME);
    }
  },

  async shareFile(outgoingFile) {
    removeCacheDirectory(SHARE_DIRECTORY_NAME);
    try {
      const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
      directory.create({ idempotent: true });
      await shareAsync(writeNewFile(directory, outgoingFile).uri, { mimeType: outgoingFile.mimeType });
      return 'closed';
    } catch {
      return 'failed';
    } finally {
      // An Android app can read the file after the sheet closes, so there it stays until the next share or
      // launch.
      if (Platform.OS === 'ios') removeCacheDirectory(SHARE_DIRECTORY_NAME);
    }
  },

  async saveFile(outgoingFile) {
    try {
      writeNewFile(await Directory.pickDirectoryAsync(), outgoingFile);
      return 'saved';
    } catch (error) {
      return hasErrorCode(error, CANCELLED_CODES) ? 'cancelled' : classifyFailure(error);
    }
  },

  removeTemporaryFiles() {
    removeCacheDirectory(PICKER_DIRECTORY_NAME);
    removeCacheDirectory(SHARE_DIRECTORY_NAME);
  },
};
