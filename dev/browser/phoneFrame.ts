import { Asset } from 'expo-asset';

const MAX_PHONE_WIDTH = 500;

/** On a wide window, loads the page again in a phone-sized frame. Returns true if it did. */
export function showPhoneFrame(): boolean {
  if (window.innerWidth <= MAX_PHONE_WIDTH) return false;
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'phone',
    title: 'Deltos',
    src: location.href,
  });
  document.body.replaceChildren(frame);
  return true;
}

/** Registers Inter as "Segoe UI", which react-native-web uses where Apple's system font is absent. */
export async function loadSystemFontStandIn(): Promise<void> {
  const { uri } = Asset.fromModule(
    require('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
  );
  document.fonts.add(await new FontFace('Segoe UI', `url("${uri}")`, { weight: '100 900' }).load());
}
