import {useCloudBackups} from '@/hooks/backups';
import {useSession} from '@/hooks/session';
import {useCurrentDate} from '@/hooks/useCurrentDate';
import {useIsOnline} from '@/hooks/useIsOnline';
import {formatCount} from '@/models/formatting';

import {formatLastBackup} from './messages';

interface CloudCaptions {
  backupCaption: string;
  restoreCaption: string;
}

export function useCloudCaptions(): CloudCaptions {
  const isOnline = useIsOnline();
  const currentDate = useCurrentDate();
  const {data: session} = useSession();
  const {data: backups, isError} = useCloudBackups();

  if (!isOnline) {
    return {
      backupCaption: 'Cloud backup needs connection',
      restoreCaption: 'Restoring needs connection',
    };
  }
  if (session?.status !== 'signedIn') {
    return {
      backupCaption: 'Uploads only when you ask',
      restoreCaption: 'Sign in to see your backups',
    };
  }
  if (backups === undefined) {
    return {
      backupCaption: isError
        ? 'Couldn’t check your last backup'
        : 'Checking your last backup…',
      restoreCaption: 'Choose from your latest three',
    };
  }
  const [latestBackup] = backups;
  if (latestBackup === undefined) {
    return {
      backupCaption: 'No cloud backup yet',
      restoreCaption: 'Nothing to restore yet',
    };
  }
  return {
    backupCaption: formatLastBackup(latestBackup, currentDate),
    restoreCaption: `${formatCount(backups.length, 'backup')} in the cloud`,
  };
}
