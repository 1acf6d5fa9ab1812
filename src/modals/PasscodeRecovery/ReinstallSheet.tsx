import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';

interface ReinstallSheetProps {
  onClose: () => void;
}

export function ReinstallSheet({onClose}: ReinstallSheetProps) {
  return (
    <Sheet
      title="Remove the lock"
      onDismiss={onClose}
      footer={
        <Button
          variant="secondary"
          label="Back to passcode"
          onPress={onClose}
        />
      }>
      <AppText color="textSecondary">
        No account is linked to this phone, so the only way to remove the lock
        is to delete Pinfolio and install it again.
      </AppText>
      <Banner
        tone="warning"
        message="Reinstalling also removes the maps on this phone. If you have a backup file, you can import it afterwards."
      />
    </Sheet>
  );
}
