import type {ExpressionSpecification} from 'maplibre-gl';

/** `stops` alternates zoom levels and their values. */
export function interpolateByZoom(...stops: number[]): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];
}

export function matchClass(...classNames: string[]): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classNames]];
}
