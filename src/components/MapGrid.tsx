import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';

import {useThemeColors} from '@/theme/useThemeColors';

const CELL_SIZE = 28;

/** Fills its parent where no map tiles can be shown. */
export function MapGrid() {
  const {divider} = useThemeColors();
  const patternId = useId();

  return (
    <View aria-hidden className="absolute inset-0 bg-mapLand">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={CELL_SIZE}
            height={CELL_SIZE}
            patternUnits="userSpaceOnUse">
            <Path
              d={`M${CELL_SIZE} 0V${CELL_SIZE}H0`}
              fill="none"
              stroke={divider}
              strokeWidth={2}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
