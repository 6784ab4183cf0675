import { useOpenWebPage } from '@/features/entitlement/use-open-web-page';
import { useServices } from '@/features/services/services-context';

export function useOpenLegalPage(): (page: 'terms' | 'privacy') => Promise<void> {
  const { config } = useServices();
  const openWebPage = useOpenWebPage();
  return (page) => openWebPage(`${config.apiBaseUrl}/${page}`);
}
