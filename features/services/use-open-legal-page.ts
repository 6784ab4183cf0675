import { useServices } from './services-context';
import { useOpenWebPage } from './use-open-web-page';

export function useOpenLegalPage(): (page: 'terms' | 'privacy') => Promise<void> {
  const { config } = useServices();
  const openWebPage = useOpenWebPage();
  return (page) => openWebPage(`${config.apiBaseUrl}/${page}`);
}
