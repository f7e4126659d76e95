import { useQuery } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { Camera } from 'expo-camera';
import { queryClient } from '../../services/queryClient';
import { registerSyncTask } from '../../stores/syncTasks';

/** Points expo-camera's WebAssembly decoder at the bundled file; by default it uses a CDN. */
async function loadDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  const { uri } = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
  await prepareZXingModule({ overrides: { locateFile: () => uri }, fireImmediately: true });
  return true;
}

const decoderQuery = {
  queryKey: ['barcode-decoder'],
  queryFn: loadDecoder,
  staleTime: 'static',
  gcTime: Infinity,
  retry: true,
};

// A browser that has used the camera loads the decoder in advance, so that it can scan offline.
registerSyncTask(async function preloadDecoder() {
  const { granted } = await Camera.getCameraPermissionsAsync();
  if (granted) await queryClient.prefetchQuery(decoderQuery);
});

/** Returns whether the barcode decoder is ready. Mount the camera only after that. */
export default function useBarcodeDecoder() {
  return useQuery(decoderQuery).isSuccess;
}
