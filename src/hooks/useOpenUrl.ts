import {useServices} from '@/services/ServicesContext';

import {useShowToast} from './useShowToast';

type UrlHandlerName = 'browser' | 'dialler' | 'map app';

/** Hands a URL to another app, and shows a toast that names the app if that fails. */
export function useOpenUrl(): (
  url: string,
  handlerName: UrlHandlerName,
) => void {
  const {externalLinks} = useServices();
  const showToast = useShowToast();

  return (url, handlerName) => {
    externalLinks
      .openUrl(url)
      .catch(() => showToast(`Couldn’t open the ${handlerName}`));
  };
}
