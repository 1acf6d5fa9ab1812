import Trash2 from 'lucide-react-native/icons/trash-2';
import {Pressable, View} from 'react-native';

import type {CloudBackup} from '@/api/backups';
import {Badge} from '@/components/Badge';
import {IconButton} from '@/components/IconButton';
import {useCurrentDate} from '@/hooks/useCurrentDate';

import {BackupDescription} from './BackupDescription';
import {formatBackupTime, formatCounts} from './messages';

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
    <View className="justify-center">
      <Pressable
        role="button"
        aria-label={`Restore backup from ${time}`}
        accessibilityHint={formatCounts(backup)}
        onPress={() => onRestore()}
        className="rounded-xl border border-divider pr-8 active:bg-fill">
        <BackupDescription
          title={time}
          counts={backup}
          sizeBytes={backup.sizeBytes}
          badge={isLatest && <Badge label="Latest" isAccented />}
        />
      </Pressable>
      <View className="absolute right-1">
        <IconButton
          glyph={Trash2}
          glyphSize={20}
          color="textTertiary"
          label={`Delete backup from ${time}`}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}
