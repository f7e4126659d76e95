import Ionicons from '@expo/vector-icons/Ionicons';
import { Fonts } from './theme';

export const FONT_FILES = {
  [Fonts.regular]: require('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
  [Fonts.strong]: require('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf'),
  ...Ionicons.font,
};
