import {useState} from 'react';
import {View} from 'react-native';

import type {CloudBackup} from '@/api/backups';
import {Banner} from '@/components/Banner';
import {useNotebookCounts} from '@/hooks/notebook';
import {useRecentlyDeleted} from '@/hooks/recentlyDeleted';
import {useCurrentDate} from '@/hooks/useCurrentDate';

import {BackupDescription} from './BackupDescription';
import {CloudRestoreDialog} from './CloudRestoreDialog';
import {NoticeSheet} from './NoticeSheet';
import {RestoreSheet} from './RestoreSheet';
import {formatBackupTime} from './messages';

interface RestoreOfferSheetProps {
  backup: CloudBackup;
  onClose: () => void;
}

export function RestoreOfferSheet({backup, onClose}: RestoreOfferSheetProps) {
  const currentDate = useCurrentDate();
  const {data: deletedItems = []} = useRecentlyDeleted();
  const isPhoneEmpty = useNotebookCounts().data?.mapCount === 0;
  const [isAccepted, setIsAccepted] = useState(false);

  if (isAccepted) {
    return <CloudRestoreDialog backup={backup} onClose={onClose} />;
  }
  // "Open with" can import maps while the offer is open.
  if (!isPhoneEmpty) {
    return (
      <RestoreSheet
        summary={{counts: backup, missingImageCount: 0}}
        onConfirm={() => setIsAccepted(true)}
        onCancel={onClose}
      />
    );
  }
  return (
    <NoticeSheet
      tone="accent"
      title="Restore your latest backup?"
      message="Your maps, markers and photos are in the cloud, ready to bring to this phone."
      action={{label: 'Restore my maps', onPress: () => setIsAccepted(true)}}
      closeLabel="Not now"
      onClose={onClose}>
      <View className="rounded-xl border border-divider">
        <BackupDescription
          title={formatBackupTime(backup.createdAt, currentDate)}
          counts={backup}
          sizeBytes={backup.sizeBytes}
        />
      </View>
      {deletedItems.length > 0 && (
        <Banner tone="warning" message="Restoring empties Recently deleted." />
      )}
    </NoticeSheet>
  );
}
