import {useMutation} from '@tanstack/react-query';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {ButtonPair} from '@/components/ButtonPair';
import {IconDisc} from '@/components/IconDisc';
import {Sheet} from '@/components/Sheet';
import {
  type BackupFile,
  saveBackupFile,
} from '@/features/backup/createBackupFile';
import {useRefreshBackups} from '@/hooks/backups';
import {useShowToast} from '@/hooks/useShowToast';

import {BackupDescription} from './BackupDescription';
import {formatCounts, formatOmittedImages} from './messages';
import {useBackupDependencies} from './useBackupDependencies';

interface BackupReadySheetProps {
  file: BackupFile;
  onShare: () => Promise<void>;
  onClose: () => void;
}

/** Stays open after Share, whose result does not distinguish delivery from a cancel. */
export function BackupReadySheet({
  file,
  onShare,
  onClose,
}: BackupReadySheetProps) {
  const dependencies = useBackupDependencies();
  const refreshBackups = useRefreshBackups();
  const showToast = useShowToast();
  const delivery = useMutation({
    mutationFn: (target: 'save' | 'share') =>
      target === 'save' ? saveFile() : onShare(),
  });
  const pendingTarget = delivery.isPending ? delivery.variables : null;

  async function saveFile() {
    if ((await saveBackupFile(dependencies, file)) === 'saved') {
      refreshBackups();
      showToast(`Saved ${formatCounts(file.counts)}`);
      onClose();
    }
  }

  return (
    <Sheet
      title="Your backup is ready"
      titleAccessory={<IconDisc glyph={FileArchive} size={44} />}
      // Closing deletes the file, which "Save as" may still be copying.
      onDismiss={() => pendingTarget !== 'save' && onClose()}
      footer={
        <ButtonPair
          secondary={
            <Button
              variant="secondary"
              glyph={Share}
              label="Share"
              isBusy={pendingTarget === 'share'}
              onPress={() => delivery.mutate('share')}
            />
          }
          primary={
            <Button
              label="Save as…"
              isBusy={pendingTarget === 'save'}
              onPress={() => delivery.mutate('save')}
            />
          }
        />
      }>
      {delivery.isError && (
        <Banner
          tone="error"
          message={`Couldn’t ${delivery.variables} the file. Try again, or choose another place.`}
        />
      )}
      {file.missingImageCount > 0 && (
        <Banner tone="warning" message={formatOmittedImages(file)} />
      )}
      <AppText color="textSecondary">
        Keep it somewhere other than this phone. Anyone with the file can read
        your maps.
      </AppText>
      <View className="rounded-xl border border-divider">
        <BackupDescription
          title={file.fileName}
          counts={file.counts}
          sizeBytes={file.sizeBytes}
        />
      </View>
    </Sheet>
  );
}
