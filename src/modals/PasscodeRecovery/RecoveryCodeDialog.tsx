import {View} from 'react-native';

import {KeyboardAvoidingArea} from '@/components/KeyboardAvoidingArea';
import {TopBar} from '@/components/TopBar';
import {useOverlay} from '@/components/useOverlay';
import {type CodeRequest, CodeStep, type SentCode} from '@/modals/SignInForm';
import {maskEmail} from '@/models/lock';

import {useRecoverySignIn} from './useRecoverySignIn';

interface RecoveryCodeDialogProps {
  sentCode: SentCode;
  codeRequest: CodeRequest;
  onClose: () => void;
}

export function RecoveryCodeDialog({
  sentCode,
  codeRequest,
  onClose,
}: RecoveryCodeDialogProps) {
  const signIn = useRecoverySignIn();
  useOverlay(onClose);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Remove the lock"
      onAccessibilityEscape={onClose}
      className="absolute inset-0 bg-background">
      <KeyboardAvoidingArea>
        <TopBar dismissKind="close" onDismiss={onClose} />
        <CodeStep
          sentCode={sentCode}
          displayedEmail={maskEmail(sentCode.email)}
          codeRequest={codeRequest}
          signIn={signIn}
        />
      </KeyboardAvoidingArea>
    </View>
  );
}
