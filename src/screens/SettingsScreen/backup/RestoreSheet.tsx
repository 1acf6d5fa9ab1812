import Check from 'lucide-react-native/icons/check';
import FileDown from 'lucide-react-native/icons/file-down';
import {useState} from 'react';

import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {ButtonPair} from '@/components/ButtonPair';
import {Sheet} from '@/components/Sheet';
import {useNotebookCounts} from '@/hooks/notebook';
import type {BackupSummary} from '@/models/backup';

import {CountComparison} from './CountComparison';
import {SaveFirstDialog} from './SaveFirstDialog';
import {formatMissingImages, formatSavedMessage} from './messages';

interface RestoreSheetProps {
  summary: BackupSummary;
  onConfirm: () => void;
  onCancel: () => void;
}

export function RestoreSheet({
  summary,
  onConfirm,
  onCancel,
}: RestoreSheetProps) {
  const {data: phoneCounts} = useNotebookCounts();
  const [isSaving, setIsSaving] = useState(false);
  const [savedSummary, setSavedSummary] = useState<BackupSummary | null>(null);
  const hasMaps = phoneCounts?.mapCount !== 0;

  if (isSaving) {
    return (
      <SaveFirstDialog
        onSaved={setSavedSummary}
        onClose={() => setIsSaving(false)}
      />
    );
  }
  return (
    <Sheet
      title="Restore this backup?"
      onDismiss={onCancel}
      footer={
        <>
          {savedSummary === null && hasMaps && (
            <Button
              variant="text"
              size="compact"
              glyph={FileDown}
              label="Save a backup first"
              onPress={() => setIsSaving(true)}
            />
          )}
          <ButtonPair
            secondary={
              <Button variant="secondary" label="Cancel" onPress={onCancel} />
            }
            primary={
              <Button
                variant={hasMaps ? 'destructive' : 'primary'}
                label="Replace everything"
                onPress={onConfirm}
              />
            }
          />
        </>
      }>
      {summary.missingImageCount > 0 && (
        <Banner tone="warning" message={formatMissingImages(summary)} />
      )}
      <AppText color="textSecondary">
        It replaces every map on this phone and empties Recently deleted.
      </AppText>
      <CountComparison
        phoneCounts={phoneCounts}
        backupCounts={summary.counts}
      />
      {savedSummary && (
        <Banner glyph={Check} message={formatSavedMessage(savedSummary)} />
      )}
    </Sheet>
  );
}
