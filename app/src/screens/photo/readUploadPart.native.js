import { File } from 'expo-file-system';

/** Returns the local file at `uri` as a FormData value. */
export async function readUploadPart(uri) {
  return new File(uri);
}
