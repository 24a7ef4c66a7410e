import type { useRouter } from 'expo-router';

/** Closes every pushed screen and selects the Study tab. */
export function openStudyTab(router: ReturnType<typeof useRouter>): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
