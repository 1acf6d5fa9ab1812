import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';
import {TaskProgressDialog} from '@/components/TaskProgressDialog';
import {formatCount} from '@/models/formatting';

import type {ImportTask} from '../hooks/useImportTask';
import {formatNames} from '../previewMessages';

const MAX_LISTED_TITLES = 20;

/** Shows the progress of an import, and then the images that failed. */
export function TaskOverlay({task}: {task: ImportTask}) {
  const {state, cancelImport, showResult} = task;

  if (state.status === 'running') {
    return (
      <TaskProgressDialog
        title="Importing"
        progress={state.progress}
        fallbackMessage="Getting ready…"
        onCancel={cancelImport}
      />
    );
  }
  if (
    state.status !== 'succeeded' ||
    state.result.failedImageTitles.length === 0
  ) {
    return null;
  }
  const {failedImageTitles} = state.result;
  return (
    <Sheet
      title={`${formatCount(failedImageTitles.length, 'photo')} couldn’t be added`}
      onDismiss={() => showResult(state.result)}
      footer={
        <Button label="Continue" onPress={() => showResult(state.result)} />
      }>
      <AppText color="textSecondary">
        Everything else was imported. A photo that is damaged or in a format
        Pinfolio can’t read was left out of:
      </AppText>
      <AppText variant="bodyStrong">
        {formatNames([...new Set(failedImageTitles)], MAX_LISTED_TITLES)}
      </AppText>
    </Sheet>
  );
}
