import { showError } from '@/components/flash';

import { useServices } from './services-context';

/** Returns the function that opens the app's page in the phone's settings. */
export function useOpenAppSettings(): () => void {
  const { links } = useServices();
  return () =>
    void links.openAppSettings().catch(() => showError('Open the phone’s settings and choose Storypole.'));
}
