import {Linking, Platform} from 'react-native';

import {createExternalLinkService} from './externalLinks';

it.each([
  ['android', true],
  ['ios', false],
] as const)('on %s sets hasSystemMapChooser to %s', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(createExternalLinkService().hasSystemMapChooser).toBe(expected);
});

it('rejects when no app handles the URL', async () => {
  jest
    .spyOn(Linking, 'openURL')
    .mockRejectedValue(new Error('Unable to open URL: tel:123'));

  await expect(createExternalLinkService().openUrl('tel:123')).rejects.toThrow(
    'Unable to open URL: tel:123',
  );
});
