import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a file to the user: the share sheet, from which it can be printed, sent or kept. */
export async function saveFile(bytes, name, mimeType) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
