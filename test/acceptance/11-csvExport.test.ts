import {screen, waitFor} from '@testing-library/react-native';
import {parse} from 'csv-parse/sync';

import {openSettings, seedEntitledSession, seedSession} from '../account';
import {createFakeServices} from '../fakes/createFakeServices';
import {pressButton} from '../interactions';
import {seedMapBook, seedMarkers} from '../seed';

async function createServicesWithThreeMarkers() {
  const services = createFakeServices();
  await seedMarkers(
    services,
    (await seedMapBook(services, {name: 'Rome'})).id,
    2,
  );
  await seedMarkers(
    services,
    (await seedMapBook(services, {name: 'Oslo'})).id,
    1,
  );
  return services;
}

it('opens the paywall for a free user', async () => {
  const services = await createServicesWithThreeMarkers();
  await openSettings(services);

  await pressButton('Export CSV');

  expect(await screen.findByText('Take your maps anywhere')).toBeOnTheScreen();
  expect(services.share.sharedFiles).toEqual([]);
});

it('shares a file with one row per marker for a paid user', async () => {
  const services = await createServicesWithThreeMarkers();
  await seedEntitledSession(services);
  await openSettings(services);

  await pressButton('Export CSV');
  await waitFor(() => expect(services.share.sharedFiles).toHaveLength(1));

  expect(
    parse(services.share.sharedFiles[0]!.content, {bom: true, columns: true}),
  ).toMatchObject([
    {map: 'Rome', title: 'Marker 1'},
    {map: 'Rome', title: 'Marker 2'},
    {map: 'Oslo', title: 'Marker 1'},
  ]);
});

it('resumes the export after a purchase', async () => {
  const services = await createServicesWithThreeMarkers();
  await seedSession(services);
  await openSettings(services);
  await pressButton('Export CSV');
  await pressButton('Subscribe');

  await pressButton('Continue');

  await waitFor(() => expect(services.share.sharedFiles).toHaveLength(1));
});
