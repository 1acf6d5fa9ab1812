import {useMemo} from 'react';

import {App} from '@/App';

import {createBrowserServices} from './services/createBrowserServices';
import {createPreviewConfiguration} from './services/previewConfiguration';
import {getSettings, useSettings} from './settingsStore';

const browserServices = createBrowserServices(getSettings);

export function PreviewApp() {
  const {apiBaseUrl, hasMapsKey} = useSettings();
  const services = useMemo(
    () => ({
      ...browserServices,
      configuration: createPreviewConfiguration({apiBaseUrl, hasMapsKey}),
    }),
    [apiBaseUrl, hasMapsKey],
  );

  return <App services={services} />;
}
