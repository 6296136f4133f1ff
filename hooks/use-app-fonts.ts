import wordmarkFont from '@expo-google-fonts/galada/Galada_400Regular.ttf';
import regularFont from '@expo-google-fonts/mona-sans/400Regular/MonaSans_400Regular.ttf';
import mediumFont from '@expo-google-fonts/mona-sans/500Medium/MonaSans_500Medium.ttf';
import semiboldFont from '@expo-google-fonts/mona-sans/600SemiBold/MonaSans_600SemiBold.ttf';
import boldFont from '@expo-google-fonts/mona-sans/700Bold/MonaSans_700Bold.ttf';
import signatureFont from '@expo-google-fonts/montez/Montez_400Regular.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fontNames } from '@/constants/fonts';

const FONT_SOURCES = {
  [fontNames.regular]: regularFont,
  [fontNames.medium]: mediumFont,
  [fontNames.semibold]: semiboldFont,
  [fontNames.bold]: boldFont,
  [fontNames.wordmark]: wordmarkFont,
  [fontNames.signature]: signatureFont,
  ...Ionicons.font,
};

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
