import { NotoSerif_400Regular } from '@expo-google-fonts/noto-serif/400Regular';
import { NotoSerif_600SemiBold } from '@expo-google-fonts/noto-serif/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { GREEK_FONT } from '@/constants/typography';

import { StartupScreen } from './StartupScreen';
import { useStartup } from './useStartup';

const FONTS = {
  [GREEK_FONT.regular]: NotoSerif_400Regular,
  [GREEK_FONT.semibold]: NotoSerif_600SemiBold,
};

/** Renders `children` once the fonts and both databases are ready. An ordinary launch shows only the splash screen. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const startup = useStartup();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isSplashVisible = startup.state.phase === 'opening' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isSplashVisible) hideSplashScreen();
  }, [isSplashVisible]);

  if (isSplashVisible) return null;
  return startup.state.phase === 'ready' ? children : <StartupScreen {...startup} />;
}
