import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Resolves to the Blob that the user picks among `mimeTypes`, or to null if they cancel. */
export async function pickFile(mimeTypes) {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  return assets ? new File(assets[0].uri) : null;
}
