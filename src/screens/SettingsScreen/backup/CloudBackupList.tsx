import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {View} from 'react-native';

import type {CloudBackup} from '@/api/backups';
import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {IconDisc} from '@/components/IconDisc';
import {Skeleton, SkeletonBlock} from '@/components/Skeleton';
import {useCloudBackups} from '@/hooks/backups';
import {useIsOnline} from '@/hooks/useIsOnline';

import {CloudBackupRow} from './CloudBackupRow';

interface CloudBackupListProps {
  onRestore: (backup: CloudBackup) => void;
  onDelete: (backup: CloudBackup) => void;
}

export function CloudBackupList({onRestore, onDelete}: CloudBackupListProps) {
  const {data: backups, isError, refetch} = useCloudBackups();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <Banner glyph={CloudOff} message="Restoring needs connection." />;
  }
  if (isError) {
    return (
      <Banner
        tone="error"
        message="Couldn’t load your backups."
        action={{label: 'Try again', onPress: refetch}}
      />
    );
  }
  if (backups === undefined) {
    return (
      <Skeleton className="gap-2">
        <SkeletonBlock className="h-[72px] rounded-xl" />
        <SkeletonBlock className="h-[72px] rounded-xl" />
      </Skeleton>
    );
  }
  if (backups.length === 0) {
    return (
      <View className="items-center py-4">
        <IconDisc glyph={Cloud} />
        <AppText role="heading" variant="heading" className="mt-4 text-center">
          No cloud backup yet
        </AppText>
        <AppText
          color="textSecondary"
          className="mt-1 max-w-[280px] text-center">
          Choose “Back up now” on the phone that has your maps.
        </AppText>
      </View>
    );
  }
  return (
    <View className="gap-2">
      <AppText color="textSecondary" className="mb-2">
        Choose one to restore. Your latest three are kept.
      </AppText>
      {backups.map((backup, index) => (
        <CloudBackupRow
          key={backup.id}
          backup={backup}
          isLatest={index === 0}
          onRestore={() => onRestore(backup)}
          onDelete={() => onDelete(backup)}
        />
      ))}
    </View>
  );
}
