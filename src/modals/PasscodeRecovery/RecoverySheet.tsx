import WifiOff from 'lucide-react-native/icons/wifi-off';

import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {ButtonPair} from '@/components/ButtonPair';
import {Sheet} from '@/components/Sheet';
import {useIsOnline} from '@/hooks/useIsOnline';
import {type CodeRequest, getSignInErrorMessage} from '@/modals/SignInForm';
import {maskEmail} from '@/models/lock';

interface RecoverySheetProps {
  email: string;
  codeRequest: CodeRequest;
  onClose: () => void;
}

export function RecoverySheet({
  email,
  codeRequest,
  onClose,
}: RecoverySheetProps) {
  const isOnline = useIsOnline();

  return (
    <Sheet
      title="Remove the lock"
      onDismiss={onClose}
      footer={
        <ButtonPair
          secondary={
            <Button variant="secondary" label="Cancel" onPress={onClose} />
          }
          primary={
            <Button
              label="Send code"
              isBusy={codeRequest.isSending}
              isDisabled={!isOnline}
              onPress={() => codeRequest.sendCode(email)}
            />
          }
        />
      }>
      <AppText color="textSecondary">
        Sign in as <AppText variant="bodyStrong">{maskEmail(email)}</AppText> to
        remove the lock. Your maps stay.
      </AppText>
      {!isOnline && (
        <Banner
          tone="warning"
          glyph={WifiOff}
          message="Signing in needs connection."
        />
      )}
      {isOnline && codeRequest.error && (
        <Banner
          tone="error"
          message={getSignInErrorMessage(codeRequest.error)}
        />
      )}
    </Sheet>
  );
}
