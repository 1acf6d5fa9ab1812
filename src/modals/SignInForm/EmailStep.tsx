import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';

import {hasErrorCode} from '@/api/errors';
import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {FormTextField} from '@/components/FormTextField';
import {INVALID_EMAIL_MESSAGE, emailFormSchema} from '@/models/signInForm';

import {StepLayout} from './StepLayout';
import type {CodeRequest} from './useCodeRequest';

interface EmailStepProps {
  initialEmail: string;
  notice: string | undefined;
  codeRequest: CodeRequest;
}

export function EmailStep({initialEmail, notice, codeRequest}: EmailStepProps) {
  const {control, handleSubmit, setError} = useForm({
    defaultValues: {email: initialEmail},
    resolver: zodResolver(emailFormSchema),
  });
  const submitEmail = handleSubmit(({email}) => codeRequest.sendCode(email));
  const isEmailRejected = hasErrorCode(codeRequest.error, 'validation_failed');

  useEffect(() => {
    if (isEmailRejected) {
      setError('email', {message: INVALID_EMAIL_MESSAGE});
    }
  }, [isEmailRejected, setError]);

  return (
    <StepLayout
      title="Sign in"
      error={isEmailRejected ? null : codeRequest.error}
      action={
        <Button
          label="Send code"
          isBusy={codeRequest.isSending}
          onPress={submitEmail}
        />
      }>
      <AppText color="textSecondary">
        We’ll email you a 6-digit code. Signing in uploads nothing.
      </AppText>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.org"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={
          codeRequest.isSending ? undefined : () => submitEmail()
        }
      />
      {notice !== undefined && <Banner message={notice} />}
    </StepLayout>
  );
}
