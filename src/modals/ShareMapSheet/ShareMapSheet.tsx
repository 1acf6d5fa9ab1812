import Compass from 'lucide-react-native/icons/compass';
import Images from 'lucide-react-native/icons/images';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {MapTile} from '@/components/MapTile';
import {Sheet} from '@/components/Sheet';
import {TaskProgressDialog} from '@/components/TaskProgressDialog';
import {exportGpx, exportKmz} from '@/features/export/exportMapBook';
import {useNotebook} from '@/hooks/DatabaseProvider';
import {useMarkerCoordinates} from '@/hooks/mapBooks';
import {useCancellableTask} from '@/hooks/useCancellableTask';
import {useShowToast} from '@/hooks/useShowToast';
import {StorageFullError} from '@/models/errors';
import {formatCount} from '@/models/formatting';
import type {MapBookSummary} from '@/models/mapBook';
import {useServices} from '@/services/ServicesContext';

import {FormatRow} from './FormatRow';

interface ShareMapSheetProps {
  mapBook: MapBookSummary;
  onClose: () => void;
}

export function ShareMapSheet({mapBook, onClose}: ShareMapSheetProps) {
  const services = useServices();
  const notebook = useNotebook();
  const showToast = useShowToast();
  const {data: coordinates} = useMarkerCoordinates(mapBook.id);
  const {state, startTask, cancelTask} = useCancellableTask<void>();

  function shareMap(exportFile: typeof exportKmz) {
    startTask(async controls => {
      const file = await exportFile(notebook, services, mapBook.id, controls);
      controls.signal.throwIfAborted();
      await services.share.shareFile(file);
      onClose();
      if (file.missingImageCount > 0) {
        showToast(
          `Left out ${formatCount(file.missingImageCount, 'unavailable photo')}`,
        );
      }
    });
  }

  if (state.status === 'running') {
    return (
      <TaskProgressDialog
        title="Sharing map"
        progress={state.progress}
        fallbackMessage="Preparing the file…"
        onCancel={cancelTask}
      />
    );
  }
  return (
    <Sheet
      title={`Share “${mapBook.name}”`}
      titleAccessory={
        <MapTile color={mapBook.colour} coordinates={coordinates} size={48} />
      }
      onDismiss={onClose}>
      {state.status === 'failed' && (
        <Banner tone="error" message={getErrorMessage(state.error)} />
      )}
      {mapBook.markerCount === 0 ? (
        <AppText color="textSecondary">
          There’s nothing to share yet. Add a marker to this map first.
        </AppText>
      ) : (
        <>
          <AppText color="textSecondary">
            Sends a copy of {formatCount(mapBook.markerCount, 'marker')},
            including your notes.
          </AppText>
          <View className="gap-2">
            <FormatRow
              glyph={Images}
              label="KMZ with photos"
              caption="For Pinfolio and Google Earth"
              onPress={() => shareMap(exportKmz)}
            />
            <FormatRow
              glyph={Compass}
              label="GPX without photos"
              caption="For OsmAnd and Garmin"
              onPress={() => shareMap(exportGpx)}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}

function getErrorMessage(error: unknown): string {
  return error instanceof StorageFullError
    ? 'There isn’t enough storage to prepare the file. Free up some space and try again.'
    : 'Couldn’t share this map. Try again.';
}
