import {useState} from 'react';

import {KeyboardAvoidingArea} from '@/components/KeyboardAvoidingArea';
import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import {useIsLockEnabled} from '@/hooks/lock';
import {useSession} from '@/hooks/session';
import {PasscodePrompt} from '@/modals/PasscodePrompt';
import {SignInForm} from '@/modals/SignInForm';
import type {RouteProps} from '@/routes/routes';

const EXPIRED_NOTICE =
  'Your session has ended. Sign in again to carry on. Your maps are still on this phone.';

export function SignInScreen({navigation}: RouteProps<'SignIn'>) {
  const {data: session, isPending} = useSession();
  const isLockEnabled = useIsLockEnabled();
  const [isPasscodeVerified, setIsPasscodeVerified] = useState(false);

  // The linked account can remove the lock. Even the same address can sign in to a new account.
  if (isLockEnabled && !isPasscodeVerified) {
    return (
      <Screen>
        <PasscodePrompt
          reason="Confirm it’s you to sign in"
          onVerified={() => setIsPasscodeVerified(true)}
          onClose={navigation.goBack}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <KeyboardAvoidingArea>
        <TopBar dismissKind="close" onDismiss={navigation.goBack} />
        {!isPending && (
          <SignInForm
            initialEmail={session?.account?.email ?? ''}
            notice={session?.status === 'expired' ? EXPIRED_NOTICE : undefined}
            onSignedIn={() => navigation.goBack()}
          />
        )}
      </KeyboardAvoidingArea>
    </Screen>
  );
}
