import {KeyboardAvoidingArea} from '@/components/KeyboardAvoidingArea';
import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import {useSession} from '@/hooks/session';
import {useShowToast} from '@/hooks/useShowToast';
import {SignInForm} from '@/modals/SignInForm';
import type {RouteProps} from '@/routes/routes';

const EXPIRED_NOTICE =
  'Your session has ended. Sign in again to carry on. Your maps are still on this phone.';

export function SignInScreen({navigation}: RouteProps<'SignIn'>) {
  const {data: session, isPending} = useSession();
  const showToast = useShowToast();

  function finishSignIn() {
    showToast('Signed in');
    navigation.goBack();
  }

  return (
    <Screen>
      <KeyboardAvoidingArea>
        <TopBar dismissKind="close" onDismiss={navigation.goBack} />
        {!isPending && (
          <SignInForm
            initialEmail={session?.account?.email ?? ''}
            notice={session?.status === 'expired' ? EXPIRED_NOTICE : undefined}
            onSignedIn={finishSignIn}
          />
        )}
      </KeyboardAvoidingArea>
    </Screen>
  );
}
