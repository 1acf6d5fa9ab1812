import {screen} from '@testing-library/react-native';

import {pressButton} from '../interactions';
import {openMarkerDetail} from '../openScreens';

it('says "No Street View here" for a marker with no panorama nearby', async () => {
  const {services} = await openMarkerDetail({title: 'Open field'});
  services.api.routes['GET /streetview/metadata'] = () => ({
    status: 200,
    body: {status: 'ZERO_RESULTS'},
  });

  await pressButton('Street View');

  expect(await screen.findByText('No Street View here')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Panorama')).not.toBeOnTheScreen();
});
