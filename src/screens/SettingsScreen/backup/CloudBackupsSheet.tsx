import {useState} from 'react';

import type {CloudBackup} from '@/api/backups';
import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';
import {useSession} from '@/hooks/session';

import {CloudBackupList} from './CloudBackupList';
import {CloudRestoreDialog} from './CloudRestoreDialog';
import {DeleteBackupSheet} from './DeleteBackupSheet';
import {RestoreSheet} from './RestoreSheet';
import {SignInRedirect} from './SignInRedirect';

interface CloudBackupsSheetProps {
  onClose: () => void;
}

type Step =
  | {name: 'list'}
  | {name: 'confirm' | 'restore' | 'delete'; backup: CloudBackup};

export function CloudBackupsSheet({onClose}: CloudBackupsSheetProps) {
  const {data: session} = useSession();
  const [step, setStep] = useState<Step>({name: 'list'});
  const showList = () => setStep({name: 'list'});

  if (session?.status !== 'signedIn') {
    return <SignInRedirect onClose={onClose} />;
  }
  switch (step.name) {
    case 'list':
      return (
        <Sheet
          title="Cloud backups"
          onDismiss={onClose}
          footer={
            <Button variant="secondary" label="Close" onPress={onClose} />
          }>
          <CloudBackupList
            onRestore={backup => setStep({name: 'confirm', backup})}
            onDelete={backup => setStep({name: 'delete', backup})}
          />
        </Sheet>
      );
    case 'confirm':
      return (
        <RestoreSheet
          summary={{counts: step.backup, missingImageCount: 0}}
          onConfirm={() => setStep({...step, name: 'restore'})}
          onCancel={showList}
        />
      );
    case 'restore':
      return <CloudRestoreDialog backup={step.backup} onClose={onClose} />;
    case 'delete':
      return <DeleteBackupSheet backup={step.backup} onClose={showList} />;
  }
}
