import MapPin from 'lucide-react-native/icons/map-pin';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {Icon} from '@/components/Icon';
import {MapPreview} from '@/components/MapPreview';
import {useIsOnline} from '@/hooks/useIsOnline';
import {formatCoordinate} from '@/models/coordinate';
import {APPROXIMATE_FIX_MESSAGE} from '@/models/locationFix';

import {MapUnavailableBanner} from '../components/MapUnavailableBanner';
import {useDraftMarker} from '../hooks/useDraftMarker';
import {useFixAccuracy} from '../hooks/useFixAccuracy';

interface PositionSectionProps {
  onAdjust: () => void;
}

/** The coordinates and Adjust lie below the map, because nothing may cover Google's logo. */
export function PositionSection({onAdjust}: PositionSectionProps) {
  const marker = useDraftMarker();
  const isOnline = useIsOnline();
  const accuracy = useFixAccuracy(marker);

  return (
    <View className="gap-2">
      <Pressable
        role="button"
        aria-label="Adjust position"
        aria-valuetext={formatCoordinate(marker)}
        accessibilityHint={accuracy?.text}
        onPress={() => onAdjust()}
        className="overflow-hidden rounded-xl border border-divider bg-surface active:bg-fill">
        <MapPreview
          marker={marker}
          isOnline={isOnline}
          className="h-[132px] rounded-b-none rounded-t-none"
        />
        <View className="min-h-11 flex-row items-center gap-2 px-3.5 py-2">
          <Icon glyph={MapPin} size={16} color="textTertiary" />
          <View className="flex-1">
            <AppText variant="label" color="textSecondary">
              {formatCoordinate(marker)}
            </AppText>
            {accuracy && (
              <AppText variant="caption" color="textTertiary">
                {accuracy.text}
              </AppText>
            )}
          </View>
          <AppText variant="button" color="accent">
            Adjust
          </AppText>
        </View>
      </Pressable>
      {accuracy?.isApproximate && (
        <Banner tone="warning" message={APPROXIMATE_FIX_MESSAGE} />
      )}
      <MapUnavailableBanner />
    </View>
  );
}
