import {sampleCoordinates} from './sampleCoordinates';

function createLine(pointCount: number) {
  return Array.from({length: pointCount}, (_, index) => ({
    latitude: index / 10_000,
    longitude: 0,
  }));
}

it.each([
  [0, 0],
  [1000, 1000],
  [200_000, 1001],
])('reduces %d points to %d', (pointCount, expectedCount) => {
  expect(sampleCoordinates(createLine(pointCount))).toHaveLength(expectedCount);
});

it('keeps both ends of a long line', () => {
  const samples = sampleCoordinates(createLine(5000));

  expect([samples[0].latitude, samples.at(-1)?.latitude]).toEqual([0, 0.4999]);
});
