import {screen} from '@testing-library/react-native';

import {createFakeServices} from './fakes/createFakeServices';
import {buildKml, buildPlacemarks} from './fixtures/import/generatedFiles';
import {renderApp} from './renderApp';

export const PORTO_DOCUMENT = {
  fileName: 'Porto.kml',
  content: buildKml('Porto', buildPlacemarks(2)),
};

/** Launches the app through "Open with Pinfolio". */
export async function openImportPreview(
  content: string | Uint8Array,
  services = createFakeServices(),
  fileName = 'Porto.kml',
) {
  services.documents.receiveDocument({fileName, content});
  await renderApp(services);
  await screen.findByRole('heading', {name: 'Import markers'});
  return services;
}
