import Car from 'lucide-react-native/icons/car-front';
import ExternalLink from 'lucide-react-native/icons/external-link';
import {View} from 'react-native';

import type {DrivingRoute} from '@/api/routing';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {IconDisc} from '@/components/IconDisc';
import {useAnnouncement} from '@/components/useAnnouncement';
import {usePreferences} from '@/hooks/preferences';
import {formatDistance, formatDuration} from '@/models/distance';

interface RouteSummaryProps {
  route: DrivingRoute;
  onOpenInMapApp: () => void;
}

export function RouteSummary({route, onOpenInMapApp}: RouteSummaryProps) {
  const units = usePreferences().data?.units ?? 'km';
  const duration = formatDuration(route.durationSeconds);
  const distance = formatDistance(route.distanceMeters, units);
  useAnnouncement(`${duration}, ${distance}`);

  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText role="heading" variant="display">
            {duration}
          </AppText>
          <AppText color="textSecondary">{distance} · Driving</AppText>
        </View>
        <IconDisc glyph={Car} size={48} />
      </View>
      <Button
        variant="secondary"
        size="bar"
        glyph={ExternalLink}
        label="Open in map app"
        onPress={onOpenInMapApp}
        className="mt-3"
      />
      <AppText
        variant="caption"
        color="textTertiary"
        className="mt-2 text-center">
        Route data © OpenStreetMap contributors
      </AppText>
    </>
  );
}
