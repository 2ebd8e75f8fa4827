import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const SHARED_DIRECTORY_NAME = 'Shared';

// The other names are the cache directories in which the Expo modules write their output.
const PERSONAL_DIRECTORY_NAMES = [SHARED_DIRECTORY_NAME, 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

/** Returns the location of a file to share. It outlives the share sheet, since the receiving app can read it later. */
export function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export async function clearCachedFiles(): Promise<void> {
  for (const name of PERSONAL_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
