import type {StreetViewConfiguration} from '@/services/Configuration';

export const DEV_SERVER_PORT = 8000;

/** The dev server answers metadata requests as Google does, for any non-empty key. */
export function createDevStreetViewConfiguration(
  apiBaseUrl: string,
): StreetViewConfiguration {
  return {
    metadataUrl: `${apiBaseUrl}/dev/streetview/metadata`,
    metadataKey: 'dev-metadata-key',
  };
}
