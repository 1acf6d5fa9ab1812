import clsx from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Link from 'lucide-react-native/icons/link';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {Icon} from '@/components/Icon';
import {type Coordinate, formatCoordinate} from '@/models/coordinate';
import type {CoordinateInput} from '@/models/coordinateInput';
import {COORDINATE_INPUT_MESSAGES} from '@/models/coordinateInputMessages';
import {preventLineBreaks} from '@/models/formatting';
import {FLOATING_SHADOW} from '@/theme/shadows';

interface CoordinateInputResultProps {
  input: CoordinateInput;
  isFloating: boolean;
  onAddMarker: (coordinate: Coordinate, title: string | null) => void;
}

/** Offers a marker at the position in the search text, or explains a link that has none. */
export function CoordinateInputResult({
  input,
  isFloating,
  onAddMarker,
}: CoordinateInputResultProps) {
  if (input.kind === 'notPosition') {
    return null;
  }
  if (input.kind !== 'position') {
    return (
      <Banner
        glyph={Link}
        message={COORDINATE_INPUT_MESSAGES[input.kind]}
        isFloating={isFloating}
        className="mx-3 my-2"
      />
    );
  }

  const positionText = formatCoordinate(input.coordinate);
  return (
    <Pressable
      role="button"
      aria-label={`Add a marker at ${positionText}`}
      accessibilityHint={input.title ?? undefined}
      onPress={() => onAddMarker(input.coordinate, input.title)}
      style={isFloating && FLOATING_SHADOW}
      className={clsx(
        'mx-3 my-2 min-h-14 flex-row items-center gap-2.5 rounded-xl border bg-surface px-3 py-2 active:bg-fill',
        isFloating ? 'border-floatingBorder' : 'border-divider',
      )}>
      <Icon glyph={MapPinPlus} color="accent" />
      <View className="flex-1">
        <AppText variant="button" color="accent">
          Add a marker at {preventLineBreaks(positionText)}
        </AppText>
        {input.title !== null && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {input.title}
          </AppText>
        )}
      </View>
      <Icon glyph={ChevronRight} size={18} color="textTertiary" />
    </Pressable>
  );
}
