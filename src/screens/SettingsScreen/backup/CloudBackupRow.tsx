import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {View} from 'react-native';

import type {CloudBackup} from '@/api/backups';
import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {useCurrentDate} from '@/hooks/useCurrentDate';

import {BackupDescription} from './BackupDescription';
import {formatBackupTime} from './messages';

interface CloudBackupRowProps {
  backup: CloudBackup;
  isLatest: boolean;
  onRestore: () => void;
  onDelete: () => void;
}

export function CloudBackupRow({
  backup,
  isLatest,
  onRestore,
  onDelete,
}: CloudBackupRowProps) {
  const time = formatBackupTime(backup.createdAt, useCurrentDate());

  return (
    <View className="rounded-xl border border-divider">
      <BackupDescription
        title={time}
        counts={backup}
        sizeBytes={backup.sizeBytes}
        badge={isLatest && <Badge label="Latest" isAccented />}
      />
      <View className="flex-row items-center justify-between border-t border-divider pl-2 pr-1">
        <Button
          variant="text"
          size="compact"
          glyph={CloudDownload}
          label="Restore"
          accessibilityLabel={`Restore backup from ${time}`}
          onPress={onRestore}
        />
        <IconButton
          glyph={Trash2}
          glyphSize={18}
          color="textTertiary"
          label={`Delete backup from ${time}`}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}
