import {AccessibilityInfo} from 'react-native';

import {getToastDurationMs} from './toastDuration';

const UNDO_TOAST = {
  message: 'Marker deleted',
  action: {label: 'Undo', onPress: jest.fn()},
};

it('shows a plain message for 4 seconds', async () => {
  expect(await getToastDurationMs({message: 'Marker saved'})).toBe(4000);
});

it.each([
  {hasScreenReader: false, recommendedMs: 8000, expectedMs: 8000},
  {hasScreenReader: true, recommendedMs: 8000, expectedMs: 30_000},
  {hasScreenReader: false, recommendedMs: 60_000, expectedMs: 60_000},
])(
  'shows an action for $expectedMs ms (screen reader: $hasScreenReader, system timeout: $recommendedMs ms)',
  async ({hasScreenReader, recommendedMs, expectedMs}) => {
    jest
      .spyOn(AccessibilityInfo, 'isScreenReaderEnabled')
      .mockResolvedValue(hasScreenReader);
    jest
      .spyOn(AccessibilityInfo, 'getRecommendedTimeoutMillis')
      .mockResolvedValue(recommendedMs);

    expect(await getToastDurationMs(UNDO_TOAST)).toBe(expectedMs);
  },
);
