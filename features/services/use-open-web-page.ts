import { showError } from '@/components/flash';

import { useServices } from './services-context';

/** Returns a function that opens `url` in the in-app browser, and shows a failure. */
export function useOpenWebPage(): (url: string) => Promise<void> {
  const { links } = useServices();
  return (url) => links.openWebPage(url).catch(() => showError('Couldn’t open that page. Try again.'));
}
