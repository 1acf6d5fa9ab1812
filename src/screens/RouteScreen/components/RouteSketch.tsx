import {View, useWindowDimensions} from 'react-native';
import Svg, {Polyline} from 'react-native-svg';

import type {Coordinate} from '@/models/coordinate';
import {type Point, projectToUnitSquare} from '@/models/geometry';
import type {Marker} from '@/models/marker';
import {useThemeColors} from '@/theme/useThemeColors';

import {sampleCoordinates} from '../sampleCoordinates';
import {EndpointIcon} from './EndpointIcon';

const WINDOW_HEIGHT_RATIO = 0.32;
const ICON_SIZE = 32;

interface RouteSketchProps {
  coordinates: readonly Coordinate[];
  originMarker: Marker | null;
  destination: Marker;
}

/** The shape of a route, for a build that has no map. */
export function RouteSketch({
  coordinates,
  originMarker,
  destination,
}: RouteSketchProps) {
  const {accent} = useThemeColors();
  const size = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const points = projectToUnitSquare(sampleCoordinates(coordinates)).map(
    ({x, y}) => ({
      x: ICON_SIZE / 2 + x * (size - ICON_SIZE),
      y: ICON_SIZE / 2 + y * (size - ICON_SIZE),
    }),
  );

  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Polyline
          points={points.map(({x, y}) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={accent}
          strokeWidth={6}
          strokeLinejoin="round"
        />
      </Svg>
      <SketchEndpoint point={points[0]} marker={originMarker} />
      <SketchEndpoint point={points.at(-1)} marker={destination} />
    </View>
  );
}

interface SketchEndpointProps {
  point: Point | undefined;
  marker: Marker | null;
}

function SketchEndpoint({point, marker}: SketchEndpointProps) {
  return point ? (
    <View
      style={{left: point.x - ICON_SIZE / 2, top: point.y - ICON_SIZE / 2}}
      className="absolute">
      <EndpointIcon marker={marker} size={ICON_SIZE} />
    </View>
  ) : null;
}
