import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

/** The colors of assets/brand/app-icon.svg, which are the same in both color schemes. */
const BRAND_COLORS = {
  background: '#0E64D3',
  map: '#FFFFFF',
  mapShade: '#C7E0FF',
  pin: '#FF7A59',
  pinShade: '#F4573B',
};

interface AppMarkProps {
  size: number;
}

export function AppMark({size}: AppMarkProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="18 18 72 72">
        <Rect
          x={18}
          y={18}
          width={72}
          height={72}
          rx={17}
          fill={BRAND_COLORS.background}
        />
        <Path
          fill={BRAND_COLORS.map}
          d="M46,48.5L62,53.5L75,49.2Q77,48.5 77,50.6V70.9Q77,72.4 75.6,72.9L62,77.5L46,72.5L33,76.8Q31,77.5 31,75.4V55.1Q31,53.6 32.4,53.1Z"
        />
        <Path fill={BRAND_COLORS.mapShade} d="M46,48.5L62,53.5V77.5L46,72.5Z" />
        <Path
          fill={BRAND_COLORS.pin}
          d="M54,28A13,13 0 0 1 67,41C67,49.5 59.2,58.6 55.3,63.2Q54,64.7 52.7,63.2C48.8,58.6 41,49.5 41,41A13,13 0 0 1 54,28Z"
        />
        <Path
          fill={BRAND_COLORS.pinShade}
          d="M54,28A13,13 0 0 1 67,41C67,49.5 59.2,58.6 55.3,63.2Q54.65,63.95 54,63.95Z"
        />
        <Circle cx={54} cy={41} r={5} fill={BRAND_COLORS.map} />
      </Svg>
    </View>
  );
}
