import { getDocumentAsync } from 'expo-document-picker';

/** Resolves to the Blob that the user picks among `mimeTypes`, or to null if they cancel. */
export async function pickFile(mimeTypes) {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  return assets?.[0]?.file ?? null;
}
