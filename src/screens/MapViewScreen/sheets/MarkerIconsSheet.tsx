import {useState} from 'react';

import {AppText} from '@/components/AppText';
import {IconPicker} from '@/components/IconPicker';
import {useSetMarkerIcons} from '@/hooks/markerSelection';
import {SubmitSheet} from '@/modals/SubmitSheet';
import {formatCount} from '@/models/formatting';
import type {MarkerIconId} from '@/models/markerIcons';

import type {BulkEditSheetProps} from './BulkEditSheetProps';

export function MarkerIconsSheet({
  markers,
  onComplete,
  onClose,
}: BulkEditSheetProps) {
  const setMarkerIcons = useSetMarkerIcons();
  const [iconId, setIconId] = useState<MarkerIconId>();
  const [iconColour, setIconColour] = useState<string>();
  const markerCountText = formatCount(markers.length, 'marker');

  async function applyChanges() {
    await setMarkerIcons.mutateAsync({
      markerIds: markers.map(({id}) => id),
      iconId,
      iconColour,
    });
    onComplete(`${markerCountText} changed`);
  }

  return (
    <SubmitSheet
      title={`Icon for ${markerCountText}`}
      submitLabel="Apply"
      isSubmitDisabled={iconId === undefined && iconColour === undefined}
      onSubmit={applyChanges}
      onClose={onClose}>
      <AppText variant="footnote" color="textSecondary">
        Choose a colour, a symbol or both.
      </AppText>
      <IconPicker
        iconId={iconId ?? findCommonValue(markers.map(marker => marker.iconId))}
        iconColour={
          iconColour ??
          findCommonValue(markers.map(marker => marker.iconColour))
        }
        onSelectIcon={setIconId}
        onSelectColor={setIconColour}
      />
    </SubmitSheet>
  );
}

function findCommonValue<Value>(values: Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}
