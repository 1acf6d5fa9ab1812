import axios from 'axios';
import {z} from 'zod';

import {type Coordinate, formatCoordinateParameter} from '@/models/coordinate';
import type {StreetViewConfiguration} from '@/services/Configuration';

import {REQUEST_TIMEOUT_MS} from './createApiClient';
import {ConnectionError} from './errors';

const SEARCH_RADIUS_METERS = 50;

const metadataSchema = z.object({
  status: z.string(),
  pano_id: z.string().optional(),
});

/** Resolves with null if no panorama is near `coordinate`, and rejects if the request is refused. */
export async function findPanoramaId(
  {metadataUrl, metadataKey}: StreetViewConfiguration,
  coordinate: Coordinate,
  signal?: AbortSignal,
): Promise<string | null> {
  if (metadataKey === '') {
    throw new Error('streetView.metadataKey is empty');
  }
  const response = await axios
    .get<unknown>(metadataUrl, {
      params: {
        location: formatCoordinateParameter(coordinate),
        radius: SEARCH_RADIUS_METERS,
        source: 'outdoor',
        key: metadataKey,
      },
      timeout: REQUEST_TIMEOUT_MS,
      signal,
      // A refusal can have any HTTP status, including 200, so the body decides.
      validateStatus: null,
    })
    .catch((error: Error) => {
      // An AxiosError holds the key and the position, so it is not kept as the cause.
      throw new ConnectionError(error.message);
    });

  const metadata = metadataSchema.safeParse(response.data).data;
  if (metadata?.status === 'OK' && metadata.pano_id) {
    return metadata.pano_id;
  }
  if (metadata?.status === 'ZERO_RESULTS' || metadata?.status === 'NOT_FOUND') {
    return null;
  }
  const message = `Street View metadata request failed: HTTP ${response.status}, status ${metadata?.status ?? 'missing'}`;
  console.warn(message);
  throw new Error(message);
}
