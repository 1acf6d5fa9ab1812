import {isMuchSmaller} from './backup';

const PREVIOUS_COUNTS = {mapCount: 4, markerCount: 100, imageCount: 50};

it.each([
  [{}, false],
  [{markerCount: 50}, false],
  [{markerCount: 49}, true],
  [{imageCount: 24}, true],
  [{mapCount: 1}, true],
])('after the change %j, isMuchSmaller is %s', (changes, expectedResult) => {
  expect(isMuchSmaller({...PREVIOUS_COUNTS, ...changes}, PREVIOUS_COUNTS)).toBe(
    expectedResult,
  );
});
