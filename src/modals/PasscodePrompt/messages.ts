import type {PasscodeMessage} from '@/components/PasscodePad';
import {formatCountdown} from '@/models/formatting';
import type {Lockout} from '@/models/lock';

const LOCKOUT_REASONS: Record<Lockout['cause'], string> = {
  tooManyAttempts: 'Too many tries.',
  attemptNotRecorded: 'Storage may be full.',
};

export function getLockoutMessage(
  {cause}: Lockout,
  secondsRemaining: number,
): PasscodeMessage {
  const reason = LOCKOUT_REASONS[cause];
  return {
    text: `${reason} Try again in ${formatCountdown(secondsRemaining)}.`,
    announcement: `${reason} Try again in half a minute.`,
    isError: true,
  };
}

export function getIncorrectPasscodeMessage(
  remainingAttempts: number,
): PasscodeMessage {
  const noun = remainingAttempts === 1 ? 'try' : 'tries';
  return {
    text: `Wrong passcode. ${remainingAttempts} ${noun} left.`,
    isError: true,
  };
}
