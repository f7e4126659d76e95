/** Returns the content of the object URL `uri` as a FormData value, and releases the URL. */
export async function readUploadPart(uri) {
  const response = await fetch(uri);
  const blob = await response.blob();
  URL.revokeObjectURL(uri);
  return blob;
}
