import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { PHOTO_ERRORS } from '@keyway/rules/photo';
import { showToast } from '../../stores/toast';

async function toPhoto(file) {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  await image.decode();
  return {
    uri: image.src,
    width: image.naturalWidth,
    height: image.naturalHeight,
    mimeType: file.type,
  };
}

/** Calls `onPhoto` for a file dropped on or pasted into the page. Returns true during a drag. */
export default function useDroppedPhoto(onPhoto) {
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);

  useLayoutEffect(() => {
    if (!isFocused) return undefined;

    function receiveFiles(event, [file]) {
      setIsDragging(false);
      if (!file) return;
      event.preventDefault();
      toPhoto(file).then(onPhoto, () => showToast(PHOTO_ERRORS.unreadable, { tone: 'error' }));
    }

    function handleDragOver(event) {
      if (!event.dataTransfer.types.includes('Files')) return;
      event.preventDefault();
      setIsDragging(true);
    }

    const controller = new AbortController();
    const options = { signal: controller.signal };
    document.addEventListener('dragover', handleDragOver, options);
    document.addEventListener('dragleave', () => setIsDragging(false), options);
    document.addEventListener(
      'drop',
      (event) => receiveFiles(event, event.dataTransfer.files),
      options,
    );
    document.addEventListener(
      'paste',
      (event) => receiveFiles(event, event.clipboardData.files),
      options,
    );
    return () => controller.abort();
  }, [isFocused, onPhoto]);

  return isDragging;
}
