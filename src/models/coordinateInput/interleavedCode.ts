import type {Coordinate} from '../coordinate';

export const GEOHASH_ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
export const OPENSTREETMAP_ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_~';

/**
 * Returns the center of the cell that `code` names. Its bits halve the
 * longitude and latitude ranges in turn. Each character must be in `alphabet`.
 */
export function decodeInterleavedCode(
  code: string,
  alphabet: string,
): Coordinate {
  const bitsPerCharacter = Math.log2(alphabet.length);
  const bits = [...code].flatMap(character => [
    ...alphabet.indexOf(character).toString(2).padStart(bitsPerCharacter, '0'),
  ]);
  const longitudeBits = bits.filter((_, index) => index % 2 === 0);
  const latitudeBits = bits.filter((_, index) => index % 2 === 1);
  return {
    latitude: getCenterFraction(latitudeBits) * 180 - 90,
    longitude: getCenterFraction(longitudeBits) * 360 - 180,
  };
}

function getCenterFraction(bits: string[]): number {
  return (parseInt(bits.join(''), 2) + 0.5) / 2 ** bits.length;
}
