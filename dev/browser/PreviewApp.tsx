import {useMemo} from 'react';

import {App} from '@/App';

import {createBrowserServices} from './services/createBrowserServices';
import {getSettings, useSettings} from './settingsStore';

const browserServices = createBrowserServices(getSettings);

export function PreviewApp() {
  const {hasMapsKey} = useSettings();
  const services = useMemo(
    () => ({
      ...browserServices,
      configuration: {...browserServices.configuration, hasMapsKey},
    }),
    [hasMapsKey],
  );

  return <App services={services} />;
}
