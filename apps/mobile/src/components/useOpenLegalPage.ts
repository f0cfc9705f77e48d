import { useLanguage } from '../i18n/language';
import { useServices } from '../services/useServices';

/** The returned function opens the server's page in the browser, in the app's language. */
export function useOpenLegalPage(): (page: 'privacy' | 'terms') => Promise<boolean> {
  const { locale } = useLanguage();
  const { network, urlOpener } = useServices();
  return (page) => urlOpener.openUrl(`${network.apiUrl}/${page}?lang=${locale}`);
}
