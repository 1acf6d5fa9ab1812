import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import {Banner} from '@/components/Banner';
import {useBackupRecord} from '@/hooks/backups';
import {useIsEntitled} from '@/hooks/entitlement';
import {useNotebookCounts} from '@/hooks/notebook';
import {useIsOnline} from '@/hooks/useIsOnline';
import {usePaidAction} from '@/hooks/usePaidAction';

import {useSettingsOverlay} from '../SettingsOverlayContext';
import {CloudBackupDialog} from '../backup/CloudBackupDialog';
import {CloudBackupsSheet} from '../backup/CloudBackupsSheet';
import {RestoreOfferSheet} from '../backup/RestoreOfferSheet';
import {useCloudCaptions} from '../backup/useCloudCaptions';
import {useRestoreOffer} from '../backup/useRestoreOffer';
import {PlusBadge} from '../components/PlusBadge';
import {SettingsButton} from '../components/SettingsButton';
import {SettingsGroup} from '../components/SettingsGroup';

export function CloudBackupSection() {
  const {showOverlay, closeOverlay} = useSettingsOverlay();
  const isOnline = useIsOnline();
  const isEntitled = useIsEntitled();
  const runPaidAction = usePaidAction();
  const {backupCaption, restoreCaption} = useCloudCaptions();
  const {data: lastAttempt} = useBackupRecord('cloud');
  const {data: counts} = useNotebookCounts();
  // Without an entitlement, the row opens the paywall even if the notebook is empty.
  const hasNothingToBackUp = isEntitled && counts?.mapCount === 0;
  const canBackUp = isOnline && !hasNothingToBackUp;

  useRestoreOffer(backup =>
    showOverlay(<RestoreOfferSheet backup={backup} onClose={closeOverlay} />),
  );

  function startBackup() {
    runPaidAction(() =>
      showOverlay(<CloudBackupDialog onClose={closeOverlay} />),
    );
  }

  return (
    <SettingsGroup label="Cloud backup">
      {lastAttempt && lastAttempt.status !== 'done' && (
        <Banner
          tone="warning"
          message="Your last backup didn’t finish."
          action={
            canBackUp ? {label: 'Retry', onPress: startBackup} : undefined
          }
          className="mx-5 my-1"
        />
      )}
      <SettingsButton
        glyph={CloudUpload}
        title="Back up now"
        caption={hasNothingToBackUp ? 'Nothing to back up yet' : backupCaption}
        isDisabled={!canBackUp}
        onPress={startBackup}>
        <PlusBadge />
      </SettingsButton>
      <SettingsButton
        glyph={CloudDownload}
        title="Restore"
        caption={restoreCaption}
        isDisabled={!isOnline}
        onPress={() =>
          showOverlay(<CloudBackupsSheet onClose={closeOverlay} />)
        }
      />
    </SettingsGroup>
  );
}
