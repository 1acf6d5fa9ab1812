import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {formatFileSize} from '@/models/fileSize';
import {preventLineBreaks} from '@/models/formatting';
import type {NotebookCounts} from '@/models/notebookContents';

import {formatCounts} from './messages';

interface BackupDescriptionProps {
  title: string;
  counts: NotebookCounts;
  sizeBytes: number;
  badge?: ReactNode;
}

export function BackupDescription({
  title,
  counts,
  sizeBytes,
  badge,
}: BackupDescriptionProps) {
  return (
    <View accessible className="gap-0.5 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="bodyStrong" className="shrink">
          {title}
        </AppText>
        {badge}
      </View>
      <AppText variant="caption" color="textSecondary">
        {formatCounts(counts)} · {preventLineBreaks(formatFileSize(sizeBytes))}
      </AppText>
    </View>
  );
}
