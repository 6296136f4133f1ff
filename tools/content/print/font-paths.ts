/** The app's typefaces, for the plaques and the report. */
export const FONT_PATHS = {
  regular: require.resolve('@expo-google-fonts/mona-sans/400Regular/MonaSans_400Regular.ttf'),
  semibold: require.resolve('@expo-google-fonts/mona-sans/600SemiBold/MonaSans_600SemiBold.ttf'),
  bold: require.resolve('@expo-google-fonts/mona-sans/700Bold/MonaSans_700Bold.ttf'),
  wordmark: require.resolve('@expo-google-fonts/galada/Galada_400Regular.ttf'),
};
