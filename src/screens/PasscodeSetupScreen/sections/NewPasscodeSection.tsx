import {useNavigation} from '@react-navigation/native';
import type {UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';

import {Banner} from '@/components/Banner';
import {PasscodePad} from '@/components/PasscodePad';
import {useSession} from '@/hooks/session';
import {MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH} from '@/models/lock';

const CHOOSE_STEP = {
  title: 'Choose a passcode',
  hint: `${MIN_PASSCODE_LENGTH} to ${MAX_PASSCODE_LENGTH} digits`,
};
const REPEAT_STEP = {title: 'Enter it again', hint: 'To make sure it’s right'};

interface NewPasscodeSectionProps {
  savePasscode: UseMutationResult<void, Error, string>;
  onSaved: () => void;
}

export function NewPasscodeSection({
  savePasscode,
  onSaved,
}: NewPasscodeSectionProps) {
  const navigation = useNavigation();
  const {data: session} = useSession();
  const [chosenPasscode, setChosenPasscode] = useState<string | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);

  const {title, hint} = chosenPasscode === null ? CHOOSE_STEP : REPEAT_STEP;

  function restartWithError(text: string) {
    setChosenPasscode(null);
    setErrorText(text);
  }

  function submitPasscode(passcode: string) {
    if (chosenPasscode === null) {
      setChosenPasscode(passcode);
      setErrorText(null);
      return true;
    }
    if (passcode !== chosenPasscode) {
      restartWithError('The passcodes didn’t match. Try again.');
      return false;
    }
    savePasscode.mutate(passcode, {
      onSuccess: onSaved,
      onError: () =>
        restartWithError('Couldn’t save your passcode. Try again.'),
    });
    return true;
  }

  return (
    <PasscodePad
      title={title}
      message={{text: errorText ?? hint, isError: errorText !== null}}
      isBusy={savePasscode.isPending}
      onSubmit={submitPasscode}
      onClose={navigation.goBack}
      footer={
        session?.status === 'signedOut' && (
          <Banner
            tone="warning"
            message="If you forget it while signed out, only reinstalling helps. That deletes your maps."
            action={{
              label: 'Sign in',
              onPress: () => navigation.navigate('SignIn'),
            }}
          />
        )
      }
    />
  );
}
