import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';

import {IconDisc} from '@/components/IconDisc';
import {PanelLayout} from '@/components/PanelLayout';
import {StatusPanel} from '@/components/StatusPanel';
import {useDisableLock} from '@/hooks/lock';

const EXPLANATION =
  'Your passcode didn’t move to this phone, but your maps did.';

interface MissingPasscodeSectionProps {
  hasLinkedAccount: boolean;
  onSignIn: () => void;
  onUnlocked: () => void;
}

/** A phone-to-phone transfer can copy the database without secure storage. */
export function MissingPasscodeSection({
  hasLinkedAccount,
  onSignIn,
  onUnlocked,
}: MissingPasscodeSectionProps) {
  const disableLock = useDisableLock();

  function continueWithoutLock() {
    // If the write fails, as on a full disk, the next lock shows this notice again.
    disableLock.mutate(undefined, {onError: onUnlocked});
  }

  return (
    <PanelLayout>
      {hasLinkedAccount ? (
        <StatusPanel
          illustration={<IconDisc glyph={LockKeyhole} />}
          title="Sign in to unlock"
          message={`${EXPLANATION} Sign in to open them.`}
          action={{label: 'Sign in', onPress: onSignIn}}
        />
      ) : (
        <StatusPanel
          illustration={<IconDisc glyph={LockKeyholeOpen} tone="warning" />}
          title="App lock is off"
          message={`${EXPLANATION} You can set a new passcode in Settings.`}
          action={{label: 'Continue', onPress: continueWithoutLock}}
        />
      )}
    </PanelLayout>
  );
}
