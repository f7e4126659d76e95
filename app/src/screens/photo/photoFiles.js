// A photo is `{ uri, width, height, mimeType? }`, from the camera, the library, a drop or a paste.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { PHOTO_ERRORS, PHOTO_SIZE } from '@keyway/rules/photo';
import { api } from '../../services/api';
import { readUploadPart } from './readUploadPart';

const JPEG_QUALITY = 0.8;
const UPLOAD_TIMEOUT_MS = 30_000;

function throwUnreadableError(cause) {
  throw new Error(PHOTO_ERRORS.unreadable, { cause });
}

/** Resolves to the chosen photo, or null. The system picker needs no library permission. */
export async function pickPhoto() {
  const result = await launchImageLibraryAsync({ mediaTypes: ['images'] }).catch(
    throwUnreadableError,
  );
  return result.canceled ? null : result.assets[0];
}

/** Resolves to the URI of a copy of the photo that is at most `PHOTO_SIZE` pixels a side. */
async function resizePhoto({ uri, width, height, mimeType }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIZE) {
    context.resize(width >= height ? { width: PHOTO_SIZE } : { height: PHOTO_SIZE });
  }
  const image = await context.renderAsync();
  // JPEG encoding would turn a transparent background black.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const resizedPhoto = await image.saveAsync({ format, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return resizedPhoto.uri;
}

export async function searchByPhoto(photo, signal) {
  const resizedUri = await resizePhoto(photo).catch(throwUnreadableError);
  const body = new FormData();
  body.append('photo', await readUploadPart(resizedUri));
  return api.post('/image-search', body, { signal, timeoutMs: UPLOAD_TIMEOUT_MS });
}
