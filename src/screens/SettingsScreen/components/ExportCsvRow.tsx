import {useMutation} from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import {ProgressDialog} from '@/components/ProgressDialog';
import {exportCsv} from '@/features/export/exportCsv';
import {useNotebook} from '@/hooks/DatabaseProvider';
import {useNotebookCounts} from '@/hooks/notebook';
import {usePaidAction} from '@/hooks/usePaidAction';
import {useShowToast} from '@/hooks/useShowToast';
import {StorageFullError} from '@/models/errors';
import {STORAGE_FULL_MESSAGE} from '@/models/writeErrorMessage';
import {useServices} from '@/services/ServicesContext';

import {useSettingsOverlay} from '../SettingsOverlayContext';
import {PlusBadge} from './PlusBadge';
import {SettingsButton} from './SettingsButton';

export function ExportCsvRow() {
  const {files, share} = useServices();
  const notebook = useNotebook();
  const isEmpty = useNotebookCounts().data?.markerCount === 0;
  const {showOverlay, closeOverlay} = useSettingsOverlay();
  const runPaidAction = usePaidAction();
  const showToast = useShowToast();

  const {mutate: shareCsv} = useMutation({
    mutationFn: async () => {
      showOverlay(
        <ProgressDialog
          title="Exporting CSV"
          message="Collecting your markers…"
        />,
      );
      const file = await exportCsv(notebook, files).finally(closeOverlay);
      await share.shareFile(file);
    },
    onError: error =>
      showToast(
        error instanceof StorageFullError
          ? STORAGE_FULL_MESSAGE
          : 'Couldn’t export your markers. Try again.',
      ),
  });

  return (
    <SettingsButton
      glyph={FileSpreadsheet}
      title="Export CSV"
      caption={isEmpty ? 'Nothing to export yet' : undefined}
      isDisabled={isEmpty}
      onPress={() => runPaidAction(shareCsv)}>
      <PlusBadge />
    </SettingsButton>
  );
}
