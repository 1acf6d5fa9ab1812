import {render, screen} from '@testing-library/react-native';

import {App} from '@/App';

import {
  type FakeServices,
  createFakeServices,
} from './fakes/createFakeServices';

export interface RenderedApp {
  services: FakeServices;
  /** Discards all state in memory and launches again on the same database and files. */
  restartApp(): Promise<void>;
}

export async function renderApp(
  services: FakeServices = createFakeServices(),
): Promise<RenderedApp> {
  await render(<App services={services} />);
  return {
    services,
    async restartApp() {
      await screen.unmount();
      await render(<App services={services} />);
    },
  };
}
