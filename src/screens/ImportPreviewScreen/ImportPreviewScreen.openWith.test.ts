import {act, screen} from '@testing-library/react-native';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {PORTO_DOCUMENT, openImportPreview} from '../../../test/importPreview';
import {fillField, pressButton} from '../../../test/interactions';
import {
  createLockedServices,
  enterPasscode,
  runInBackground,
} from '../../../test/lock';
import {openNewMarkerEditor} from '../../../test/markerEditor';
import {renderApp} from '../../../test/renderApp';
import {readMapBooks} from '../../../test/seed';

it('imports nothing without confirmation', async () => {
  const services = await openImportPreview(PORTO_DOCUMENT.content);

  await screen.findByText('2 markers ready');

  expect(await readMapBooks(services)).toEqual([]);
});

it('waits until the app is unlocked', async () => {
  const {services} = await renderApp(await createLockedServices());
  await enterPasscode('1234');
  await screen.findByText('No maps yet');
  await runInBackground(services, 120_000);
  const createDirectory = jest.spyOn(services.files, 'createDirectory');

  await act(() => services.documents.receiveDocument(PORTO_DOCUMENT));
  expect(createDirectory).not.toHaveBeenCalled();
  await enterPasscode('1234');

  expect(await screen.findByText('2 markers ready')).toBeOnTheScreen();
});

it('returns to an open editor with its input', async () => {
  const {services} = await openNewMarkerEditor();
  await fillField('Title', 'Half typed');

  await act(() => services.documents.receiveDocument(PORTO_DOCUMENT));
  await pressButton('Import');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
    'Half typed',
  );
});

it('keeps the file that launched a locked app', async () => {
  const services = await createLockedServices();
  services.documents.receiveDocument(PORTO_DOCUMENT);
  await renderApp(services);

  await enterPasscode('1234');

  expect(await screen.findByText('2 markers ready')).toBeOnTheScreen();
});

it('reports a file that cannot be opened', async () => {
  const services = createFakeServices();
  services.documents.receiveUnreadableDocument('Porto.kml');

  await renderApp(services);

  expect(await screen.findByText(/^Couldn’t open that file/)).toBeOnTheScreen();
});
