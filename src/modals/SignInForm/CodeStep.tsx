import {useState} from 'react';
import {View} from 'react-native';

import {hasErrorCode} from '@/api/errors';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {FieldError} from '@/components/FieldError';
import type {SignInMutation} from '@/hooks/session';
import {SIGN_IN_CODE_LENGTH} from '@/models/signInForm';

import {CodeInput} from './CodeInput';
import {ResendButton} from './ResendButton';
import {StepLayout} from './StepLayout';
import type {CodeRequest, SentCode} from './useCodeRequest';

interface CodeStepProps {
  sentCode: SentCode;
  displayedEmail: string;
  codeRequest: CodeRequest;
  signIn: SignInMutation;
  /** Omitted where the address is fixed. */
  onChangeEmail?: () => void;
  onSignedIn?: () => void;
}

export function CodeStep({
  sentCode,
  displayedEmail,
  codeRequest,
  signIn,
  onChangeEmail,
  onSignedIn,
}: CodeStepProps) {
  const [code, setCode] = useState('');
  const isCodeRejected = hasErrorCode(signIn.error, 'invalid_code');

  function submitCode(completeCode: string) {
    signIn.mutate(
      {email: sentCode.email, code: completeCode},
      {onSuccess: onSignedIn, onError: clearRejectedCode},
    );
  }

  // A full input ignores typing, paste and autofill.
  function clearRejectedCode(error: Error) {
    if (hasErrorCode(error, 'invalid_code')) {
      setCode('');
    }
  }

  function changeCode(nextCode: string) {
    if (signIn.isPending || nextCode === code) {
      return;
    }
    signIn.reset();
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function resendCode() {
    signIn.reset();
    setCode('');
    codeRequest.sendCode(sentCode.email);
  }

  return (
    <StepLayout
      title="Check your email"
      error={isCodeRejected ? null : (signIn.error ?? codeRequest.error)}
      action={
        <Button
          label="Sign in"
          isBusy={signIn.isPending}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText color="textSecondary">Enter the code we sent to</AppText>
          <AppText variant="bodyStrong">{displayedEmail}</AppText>
        </View>
        {onChangeEmail && (
          <Button
            variant="text"
            size="compact"
            label="Change"
            isDisabled={signIn.isPending}
            onPress={onChangeEmail}
            className="-mr-2"
          />
        )}
      </View>
      <View className="gap-2">
        <CodeInput
          code={code}
          isInvalid={isCodeRejected}
          onChangeCode={changeCode}
        />
        {isCodeRejected && (
          <FieldError message="That code is wrong or has expired." />
        )}
        <ResendButton
          resendTimeMs={sentCode.resendTimeMs}
          isBusy={codeRequest.isSending}
          isDisabled={signIn.isPending}
          onPress={resendCode}
        />
      </View>
    </StepLayout>
  );
}
