import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { create } from 'zustand';
import { Fonts } from '../constants/theme';

const FONT_FILES = {
  [Fonts.regular]: require('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
  [Fonts.strong]: require('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf'),
  ...Ionicons.font,
};

/** `isSettled` also becomes true if a font fails to load, so that the app starts with the system's. */
export const useFontStatus = create(() => ({ isSettled: false }));

const markSettled = () => useFontStatus.setState({ isSettled: true });

loadAsync(FONT_FILES).then(markSettled, markSettled);
