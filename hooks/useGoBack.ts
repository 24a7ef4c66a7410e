import { useRouter } from 'expo-router';

/** Returns a function that closes the screen. A screen opened by a link has no history, so it goes to Study. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
