import MapIcon from 'lucide-react-native/icons/map';
import MapPlus from 'lucide-react-native/icons/map-plus';
import {View} from 'react-native';

import {ChoiceRow} from '@/components/ChoiceRow';
import {IconTile} from '@/components/IconTile';
import {MapTile} from '@/components/MapTile';
import {Sheet} from '@/components/Sheet';
import {type Destination, findSelectedMap} from '@/features/import/importPlan';
import type {ImportedMap} from '@/features/import/parsing';
import type {DestinationMap} from '@/models/destinationMap';
import {formatCount} from '@/models/formatting';
import {MAX_MARKERS_PER_MAP} from '@/models/limits';

/** Bounds the SVG nodes of a sheet that lists 100 full maps. */
const MAX_DOTS_PER_TILE = 8;

interface DestinationSheetProps {
  maps: ImportedMap[];
  existingMaps: DestinationMap[];
  destination: Destination;
  onSelect: (destination: Destination) => void;
  onClose: () => void;
}

export function DestinationSheet({
  maps,
  existingMaps,
  destination,
  onSelect,
  onClose,
}: DestinationSheetProps) {
  const selectedMap = findSelectedMap(destination, existingMaps);
  const existingNames = new Set(existingMaps.map(({name}) => name));
  const canMatchNames =
    maps.length > 1 && maps.some(({name}) => existingNames.has(name));

  return (
    <Sheet title="Add to" onDismiss={onClose}>
      <View role="radiogroup" aria-label="Map" className="gap-2">
        <ChoiceRow
          illustration={<IconTile glyph={MapPlus} />}
          label={
            maps.length === 1 ? 'New map' : formatCount(maps.length, 'new map')
          }
          caption="Named as in the file"
          isSelected={destination.kind === 'newMaps'}
          onSelect={() => onSelect({kind: 'newMaps'})}
        />
        {canMatchNames && (
          <ChoiceRow
            illustration={<IconTile glyph={MapIcon} />}
            label="Maps with the same names"
            caption="Any others become new maps"
            isSelected={destination.kind === 'matchingMaps'}
            onSelect={() => onSelect({kind: 'matchingMaps'})}
          />
        )}
        {existingMaps.map(map => (
          <ChoiceRow
            key={map.id}
            illustration={
              <MapTile
                color={map.colour}
                coordinates={map.markers.slice(0, MAX_DOTS_PER_TILE)}
                size={40}
              />
            }
            label={map.name}
            caption={`${map.markers.length} of ${MAX_MARKERS_PER_MAP} markers`}
            isSelected={map === selectedMap}
            onSelect={() => onSelect({kind: 'existingMap', mapId: map.id})}
          />
        ))}
      </View>
    </Sheet>
  );
}
