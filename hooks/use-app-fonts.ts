import wordmarkFont from '@expo-google-fonts/galada/Galada_400Regular.ttf';
import regularFont from '@expo-google-fonts/mona-sans/400Regular/MonaSans_400Regular.ttf';
import mediumFont from '@expo-google-fonts/mona-sans/500Medium/MonaSans_500Medium.ttf';
import semiboldFont from '@expo-google-fonts/mona-sans/600SemiBold/MonaSans_600SemiBold.ttf';
import boldFont from '@expo-google-fonts/mona-sans/700Bold/MonaSans_700Bold.ttf';
import signatureFont from '@expo-google-fonts/montez/Montez_400Regular.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { fontNames } from '@/constants/fonts';
import type { LogError } from '@/services/error-log';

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
export function useAppFonts(logError: LogError): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);

  useEffect(() => {
    if (error) {
      logError('fonts.load', error);
    }
  }, [error, logError]);

  return isLoaded || error !== null;
}
