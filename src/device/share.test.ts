import {NativeModules} from 'react-native';

import {createShareService} from './share';

jest.mock('react-native-share', () =>
  require('../../test/fakes/nativeModules').loadWithNativeMock(
    'react-native-share',
    'RNShare',
    ['open'],
  ),
);

const {open} = NativeModules.RNShare;
const share = createShareService();

it('shares a file by its percent-encoded URI', async () => {
  open.mockResolvedValue({success: true});

  await share.shareFile({path: '/cache/Trip #2.csv', mimeType: 'text/csv'});

  expect(open.mock.lastCall[0]).toMatchObject({
    urls: ['file:///cache/Trip%20%232.csv'],
    type: 'text/csv',
  });
});

it('resolves when the share sheet is dismissed', async () => {
  open.mockResolvedValue({success: false});

  await expect(share.shareText('Cafe')).resolves.toBeUndefined();
});
