import {useSignIn} from '@/hooks/session';

import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {useCodeRequest} from './useCodeRequest';

interface SignInFormProps {
  initialEmail: string;
  /** Why the user is asked to sign in, where that is not evident. */
  notice?: string;
  onSignedIn: () => void;
}

/** Fills a `KeyboardAvoidingArea` below its top bar. */
export function SignInForm({
  initialEmail,
  notice,
  onSignedIn,
}: SignInFormProps) {
  const codeRequest = useCodeRequest();
  const signIn = useSignIn();
  const {sentCode} = codeRequest;

  function changeEmail() {
    signIn.reset();
    codeRequest.discardSentCode();
  }

  if (sentCode === null) {
    return (
      <EmailStep
        initialEmail={codeRequest.discardedEmail ?? initialEmail}
        notice={notice}
        codeRequest={codeRequest}
      />
    );
  }
  return (
    <CodeStep
      sentCode={sentCode}
      displayedEmail={sentCode.email}
      codeRequest={codeRequest}
      signIn={signIn}
      onChangeEmail={changeEmail}
      onSignedIn={onSignedIn}
    />
  );
}
