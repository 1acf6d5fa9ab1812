import type {Coordinate} from '@/models/coordinate';

const MAX_SAMPLE_COUNT = 1000;

/** Keeps both ends and evenly spaced points between them. A long route has tens of thousands. */
export function sampleCoordinates(
  coordinates: readonly Coordinate[],
): Coordinate[] {
  const stride = Math.ceil(coordinates.length / MAX_SAMPLE_COUNT);
  return coordinates.filter(
    (_, index) => index % stride === 0 || index === coordinates.length - 1,
  );
}
