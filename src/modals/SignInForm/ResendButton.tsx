import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {useSecondsRemaining} from '@/hooks/useSecondsRemaining';
import {formatCountdown} from '@/models/formatting';

interface ResendButtonProps {
  resendTimeMs: number;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ResendButton({
  resendTimeMs,
  isBusy,
  isDisabled,
  onPress,
}: ResendButtonProps) {
  const secondsRemaining = useSecondsRemaining(resendTimeMs);

  if (secondsRemaining > 0) {
    return (
      <AppText variant="footnote" color="textTertiary" className="py-3">
        You can resend the code in {formatCountdown(secondsRemaining)}
      </AppText>
    );
  }
  return (
    <Button
      variant="text"
      size="compact"
      label="Resend code"
      isBusy={isBusy}
      isDisabled={isDisabled}
      onPress={onPress}
      className="-ml-2 self-start"
    />
  );
}
