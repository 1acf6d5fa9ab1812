import MapPin from 'lucide-react-native/icons/map-pin';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import type {Coordinate} from '@/models/coordinate';
import {projectToUnitSquare} from '@/models/geometry';
import {useThemeColors} from '@/theme/useThemeColors';

// In the units of the 72 × 72 view box.
const PLOT_INSET = 12;
const PLOT_SIZE = 48;
const STREETS_PATH = 'M-2 27L74 17M-2 55L74 45M19 -2L29 74M47 -2L57 74';

/** Above this count, smaller dots keep the plot legible. */
const DENSE_MARKER_COUNT = 16;

interface MapTileProps {
  color: string;
  /** Undefined while loading. */
  coordinates: readonly Coordinate[] | undefined;
  size: number;
}

/** A map's thumbnail: its markers plotted as dots on a tint of its color. */
export function MapTile({color, coordinates, size}: MapTileProps) {
  const {white} = useThemeColors();
  const points = projectToUnitSquare(coordinates ?? []);
  const dotRadius = points.length > DENSE_MARKER_COUNT ? 2.6 : 3.4;

  return (
    <View
      aria-hidden
      style={{width: size, height: size}}
      className="items-center justify-center overflow-hidden rounded-lg bg-surface">
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect width={72} height={72} fill={color} fillOpacity={0.16} />
        <Path
          d={STREETS_PATH}
          stroke={color}
          strokeOpacity={0.14}
          strokeWidth={2}
        />
        {points.map(({x, y}, index) => (
          <Circle
            key={index}
            cx={PLOT_INSET + x * PLOT_SIZE}
            cy={PLOT_INSET + y * PLOT_SIZE}
            r={dotRadius}
            fill={color}
            stroke={white}
            strokeOpacity={0.7}
            strokeWidth={0.9}
          />
        ))}
      </Svg>
      {coordinates?.length === 0 && (
        <View className="absolute">
          <MapPin size={size * 0.42} color={color} />
        </View>
      )}
    </View>
  );
}
