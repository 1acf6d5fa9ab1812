import {useState} from 'react';

import {useRequestSignInCode} from '@/hooks/session';
import {useServices} from '@/services/ServicesContext';

export interface SentCode {
  email: string;
  /** On the monotonic clock. */
  resendTimeMs: number;
}

export interface CodeRequest {
  sentCode: SentCode | null;
  /** The address that the user went back to change. */
  discardedEmail: string | undefined;
  isSending: boolean;
  error: Error | null;
  sendCode: (email: string) => void;
  discardSentCode: () => void;
}

export function useCodeRequest(): CodeRequest {
  const {clock} = useServices();
  const request = useRequestSignInCode();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [discardedCode, setDiscardedCode] = useState<SentCode | null>(null);

  function sendCode(email: string) {
    // The server refuses another code so soon, and the last one is still valid.
    if (
      discardedCode?.email === email &&
      clock.getMonotonicTimeMs() < discardedCode.resendTimeMs
    ) {
      request.reset();
      setSentCode(discardedCode);
      return;
    }
    request.mutate(email, {
      onSuccess: ({resendAfterSeconds}) =>
        setSentCode({
          email,
          resendTimeMs: clock.getMonotonicTimeMs() + resendAfterSeconds * 1000,
        }),
    });
  }

  function discardSentCode() {
    request.reset();
    setDiscardedCode(sentCode);
    setSentCode(null);
  }

  return {
    sentCode,
    discardedEmail: discardedCode?.email,
    isSending: request.isPending,
    error: request.error,
    sendCode,
    discardSentCode,
  };
}
