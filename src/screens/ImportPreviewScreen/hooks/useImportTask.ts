import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import {
  type ImportOutcome,
  type ImportRequest,
  commitImport,
} from '@/features/import/commitImport';
import {useNotebook} from '@/hooks/DatabaseProvider';
import {useRefreshNotebook} from '@/hooks/notebook';
import {type TaskState, useCancellableTask} from '@/hooks/useCancellableTask';
import {useShowToast} from '@/hooks/useShowToast';
import {formatCount} from '@/models/formatting';
import {useServices} from '@/services/ServicesContext';

export interface ImportTask {
  state: TaskState<ImportOutcome>;
  startImport: (request: ImportRequest) => void;
  cancelImport: () => void;
  showResult: (outcome: ImportOutcome) => void;
}

/** Shows the result by itself, unless there are failed images to report first. */
export function useImportTask(): ImportTask {
  const services = useServices();
  const notebook = useNotebook();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const refreshNotebook = useRefreshNotebook();
  const showToast = useShowToast();
  const {state, startTask, cancelTask} = useCancellableTask<ImportOutcome>();

  function startImport(request: ImportRequest) {
    startTask(async controls => {
      const outcome = await commitImport(notebook, services, request, controls);
      refreshNotebook();
      return outcome;
    });
  }

  function showResult({mapIds, markerCount}: ImportOutcome) {
    const routeNames =
      navigation.getState()?.routes.map(({name}) => name) ?? [];
    // A map above an open editor would allow a second editor, and only one draft is stored.
    if (mapIds.length === 1 && !routeNames.includes('MarkerEditor')) {
      navigation.dispatch(StackActions.replace('MapView', {mapId: mapIds[0]}));
    } else {
      navigation.dispatch(
        StackActions.pop(routeNames.at(-2) === 'Settings' ? 2 : 1),
      );
    }
    const summary = `${formatCount(markerCount, 'marker')} imported`;
    showToast(
      mapIds.length === 1 ? summary : `${summary} into ${mapIds.length} maps`,
    );
  }

  const handleSuccess = useEffectEvent(showResult);
  // Stack actions apply to the top screen, which can be the preview of a later file.
  useEffect(() => {
    if (
      isFocused &&
      state.status === 'succeeded' &&
      state.result.failedImageTitles.length === 0
    ) {
      handleSuccess(state.result);
    }
  }, [isFocused, state]);

  return {state, startImport, cancelImport: cancelTask, showResult};
}
