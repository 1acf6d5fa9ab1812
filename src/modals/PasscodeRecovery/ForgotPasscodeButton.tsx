import {Button} from '@/components/Button';

interface ForgotPasscodeButtonProps {
  onPress: () => void;
}

export function ForgotPasscodeButton({onPress}: ForgotPasscodeButtonProps) {
  return (
    <Button
      variant="text"
      size="compact"
      label="Forgot passcode?"
      onPress={onPress}
      className="self-center"
    />
  );
}
