import {InsufficientSpaceError, LimitExceededError} from './errors';
import {getWriteErrorMessage} from './writeErrorMessage';

it.each([
  [
    new LimitExceededError('markers', {
      existingCount: 98,
      addedCount: 5,
      itemName: 'Lisbon',
    }),
    '“Lisbon” has 98 of 100 markers, so there’s no room for 5 more. Nothing was changed.',
  ],
  [
    new LimitExceededError('tags', {
      existingCount: 20,
      addedCount: 1,
      itemName: 'Kiosk',
    }),
    '“Kiosk” already has 20 tags, the most a marker can have. Nothing was changed.',
  ],
  [
    new InsufficientSpaceError(2, 1),
    'Your phone’s storage is full. Free up some space and try again.',
  ],
  [
    new Error('disk I/O error'),
    'That didn’t work, and nothing was changed. Try again.',
  ],
])('describes %p', (error, expectedMessage) => {
  expect(getWriteErrorMessage(error)).toBe(expectedMessage);
});
