import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileArchive from 'lucide-react-native/icons/file-archive';

import {useBackupRecord} from '@/hooks/backups';
import {useNotebookCounts} from '@/hooks/notebook';
import {useCurrentDate} from '@/hooks/useCurrentDate';

import {useSettingsOverlay} from '../SettingsOverlayContext';
import {ExportDialog} from '../backup/ExportDialog';
import {ImportDialog} from '../backup/ImportDialog';
import {formatLastBackup} from '../backup/messages';
import {SettingsButton} from '../components/SettingsButton';
import {SettingsGroup} from '../components/SettingsGroup';

export function BackupFileSection() {
  const {showOverlay, closeOverlay} = useSettingsOverlay();
  const currentDate = useCurrentDate();
  const {data: lastBackup} = useBackupRecord('localFile');
  const isEmpty = useNotebookCounts().data?.mapCount === 0;
  const exportCaption = lastBackup
    ? formatLastBackup(lastBackup, currentDate)
    : 'All your maps and photos in one file';

  return (
    <SettingsGroup label="Backup file">
      <SettingsButton
        glyph={FileArchive}
        title="Export backup file"
        caption={isEmpty ? 'Nothing to export yet' : exportCaption}
        isDisabled={isEmpty}
        onPress={() => showOverlay(<ExportDialog onClose={closeOverlay} />)}
      />
      <SettingsButton
        glyph={ArchiveRestore}
        title="Import backup file"
        caption="Replaces the maps on this phone"
        onPress={() => showOverlay(<ImportDialog onClose={closeOverlay} />)}
      />
    </SettingsGroup>
  );
}
