import {useSession} from '@/hooks/session';
import {useCodeRequest} from '@/modals/SignInForm';

import {RecoveryCodeDialog} from './RecoveryCodeDialog';
import {RecoverySheet} from './RecoverySheet';
import {ReinstallSheet} from './ReinstallSheet';

interface PasscodeRecoveryProps {
  isOpen: boolean;
  onClose: () => void;
}

/** An overlay that disables the lock with an emailed code. It stays mounted while closed, to keep a sent code. */
export function PasscodeRecovery({isOpen, onClose}: PasscodeRecoveryProps) {
  const {data: session} = useSession();
  const codeRequest = useCodeRequest();

  if (!isOpen || session === undefined) {
    return null;
  }
  if (session.account === null) {
    return <ReinstallSheet onClose={onClose} />;
  }
  return codeRequest.sentCode === null ? (
    <RecoverySheet
      email={session.account.email}
      codeRequest={codeRequest}
      onClose={onClose}
    />
  ) : (
    <RecoveryCodeDialog
      sentCode={codeRequest.sentCode}
      codeRequest={codeRequest}
      onClose={onClose}
    />
  );
}
