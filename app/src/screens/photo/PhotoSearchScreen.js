import { useEffect, useEffectEvent, useState } from 'react';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import useOnline from '../../hooks/useOnline';
import { showError } from '../../stores/toast';
import PhotoCamera from './PhotoCamera';
import PhotoChooser from './PhotoChooser';
import { pickPhoto } from './photoFiles';
import PhotoResults from './PhotoResults';
import useDroppedPhoto from './useDroppedPhoto';

const TITLE = 'Search by photo';

export default function PhotoSearchScreen({ navigation, route }) {
  const source = route.params?.source;
  const isOnline = useOnline();
  const [photo, setPhoto] = useState(null);
  const isDragging = useDroppedPhoto(setPhoto);

  function choosePhoto() {
    pickPhoto().then((chosenPhoto) => {
      if (chosenPhoto) setPhoto(chosenPhoto);
    }, showError);
  }

  function openCamera() {
    navigation.setParams({ source: 'camera' });
    setPhoto(null);
  }

  const handleMount = useEffectEvent(() => {
    if (source === 'library' && isOnline) choosePhoto();
  });
  useEffect(() => handleMount(), []);

  const actions = { onChoosePhoto: choosePhoto, onOpenCamera: openCamera };
  if (photo) return <PhotoResults key={photo.uri} title={TITLE} photo={photo} {...actions} />;
  if (!isOnline) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="cloud-offline-outline"
          tone="quiet"
          title="Photo search needs a connection"
          message="It will be ready as soon as you are back online. Your cart, lists and scanner still work."
        />
      </Screen>
    );
  }
  if (source === 'camera') {
    return <PhotoCamera title={TITLE} onPhoto={setPhoto} onChoosePhoto={choosePhoto} />;
  }
  return <PhotoChooser title={TITLE} isDragging={isDragging} {...actions} />;
}
