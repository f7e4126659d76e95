const FONT_PACKAGE = '@expo-google-fonts/ibm-plex-sans';

/** Absolute paths of the brand fonts. */
const FONT_FILES = {
  regular: require.resolve(`${FONT_PACKAGE}/400Regular/IBMPlexSans_400Regular.ttf`),
  strong: require.resolve(`${FONT_PACKAGE}/600SemiBold/IBMPlexSans_600SemiBold.ttf`),
};

module.exports = { FONT_FILES };
