import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {fillField, pressButton} from '../../../test/interactions';
import {
  deleteAllRows,
  openExistingMarkerEditor,
} from '../../../test/markerEditor';
import {failDatabaseStatements} from '../../../test/seed';

const MARKER_READ_PATTERN = /^\s*SELECT[^;]*website/;

/** Reopens the editor during the refetch that follows a save, with that read blocked. */
async function openEditorDuringRefetch() {
  const services = createFakeServices();
  const {openConnection} = services.database;
  let unblocked = Promise.resolve();
  let unblockReads = () => {};
  services.database.openConnection = async () => {
    const {execute, close} = await openConnection();
    return {
      close,
      async execute(sql, parameters) {
        if (MARKER_READ_PATTERN.test(sql)) {
          await unblocked;
        }
        return execute(sql, parameters);
      },
    };
  };
  await openExistingMarkerEditor({}, services);
  await fillField('Title', 'Renamed');
  unblocked = new Promise(resolve => {
    unblockReads = resolve;
  });
  await pressButton('Save marker');
  await pressButton('Edit marker');
  await screen.findByRole('progressbar', {name: 'Loading'});
  return {services, unblockReads};
}

it('waits for a pending refetch instead of showing stale values', async () => {
  const {unblockReads} = await openEditorDuringRefetch();

  unblockReads();

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Renamed');
});

it('loads the marker on Try again after a failed read', async () => {
  const {services, unblockReads} = await openEditorDuringRefetch();
  const restoreDatabase = failDatabaseStatements(services, MARKER_READ_PATTERN);
  unblockReads();
  await screen.findByText('Couldn’t load this marker');

  restoreDatabase();
  await pressButton('Try again');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Renamed');
});

it('reports a marker that no longer exists', async () => {
  const {services, unblockReads} = await openEditorDuringRefetch();

  await deleteAllRows(services, 'markers');
  unblockReads();

  expect(await screen.findByText('This marker was deleted')).toBeOnTheScreen();
});
