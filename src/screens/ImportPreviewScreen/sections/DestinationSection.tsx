import MapIcon from 'lucide-react-native/icons/map';
import MapPlus from 'lucide-react-native/icons/map-plus';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';
import {MapTile} from '@/components/MapTile';
import {type Destination, findSelectedMap} from '@/features/import/importPlan';
import type {ImportTarget} from '@/features/import/importTarget';
import type {DestinationMap} from '@/models/destinationMap';
import {formatCount} from '@/models/formatting';

import {formatNames} from '../previewMessages';

const MAX_LISTED_NAMES = 3;

interface DestinationSectionProps {
  destination: Destination;
  targets: ImportTarget[];
  existingMaps: DestinationMap[];
  onChange: () => void;
}

export function DestinationSection({
  destination,
  targets,
  existingMaps,
  onChange,
}: DestinationSectionProps) {
  const selectedMap = findSelectedMap(destination, existingMaps);
  const {title, caption} = describeTargets(targets, selectedMap);
  const canChange = existingMaps.length > 0;

  return (
    <View className="gap-1.5">
      <AppText aria-hidden variant="label" color="textSecondary">
        Add to
      </AppText>
      <Pressable
        role="button"
        aria-label={`Add to ${title}`}
        accessibilityHint={caption}
        disabled={!canChange}
        onPress={() => onChange()}
        className="min-h-16 flex-row items-center gap-3 rounded-xl border border-divider bg-surface px-3.5 py-3 active:bg-fill">
        {selectedMap ? (
          <MapTile
            color={selectedMap.colour}
            coordinates={selectedMap.markers}
            size={40}
          />
        ) : (
          <IconTile
            glyph={destination.kind === 'newMaps' ? MapPlus : MapIcon}
          />
        )}
        <View className="flex-1">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textTertiary" numberOfLines={3}>
            {caption}
          </AppText>
        </View>
        {canChange && (
          <AppText variant="button" color="accent">
            Change
          </AppText>
        )}
      </Pressable>
    </View>
  );
}

function describeTargets(
  targets: readonly ImportTarget[],
  selectedMap: DestinationMap | undefined,
) {
  const [firstTarget] = targets;
  if (targets.length > 1) {
    const isEveryMapNew = targets.every(({mapId}) => mapId === null);
    return {
      title: formatCount(targets.length, isEveryMapNew ? 'new map' : 'map'),
      caption: formatNames(
        targets.map(({name}) => name),
        MAX_LISTED_NAMES,
      ),
    };
  }
  if (firstTarget?.mapId === null) {
    return {title: firstTarget.name, caption: 'New map'};
  }
  const name = (firstTarget ?? selectedMap)?.name;
  return name === undefined
    ? {title: 'Maps with the same names', caption: 'Your existing maps'}
    : {title: name, caption: 'Your existing map'};
}
