import { router } from 'expo-router';

/** Goes to Home when the current screen is the only one, as after a deep link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
