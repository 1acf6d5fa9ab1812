import {MARKER_ICON_GROUPS, type MarkerIconId} from '@/models/markerIcons';
import {PALETTE_HEX} from '@/models/palette';

import {ColorSwatches} from './ColorSwatches';
import {IconGroup} from './IconGroup';

interface IconPickerProps {
  /** Undefined while no icon is selected, as is `iconColour` for the color. */
  iconId: MarkerIconId | undefined;
  iconColour: string | undefined;
  onSelectIcon: (iconId: MarkerIconId) => void;
  onSelectColor: (hex: string) => void;
}

/** The content of a sheet that sets a marker's icon and color. */
export function IconPicker({
  iconId,
  iconColour,
  onSelectIcon,
  onSelectColor,
}: IconPickerProps) {
  return (
    <>
      <ColorSwatches selectedHex={iconColour ?? ''} onSelect={onSelectColor} />
      {MARKER_ICON_GROUPS.map(group => (
        <IconGroup
          key={group.label}
          group={group}
          selectedIconId={iconId}
          selectedColor={iconColour ?? PALETTE_HEX.slate}
          onSelect={onSelectIcon}
        />
      ))}
    </>
  );
}
