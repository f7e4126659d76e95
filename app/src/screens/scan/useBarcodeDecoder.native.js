/** Returns whether the barcode decoder is ready. On phones it is part of the app. */
export default function useBarcodeDecoder() {
  return true;
}
