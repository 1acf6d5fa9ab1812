import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';
import {useServices} from '@/services/ServicesContext';

import type {CameraFailure} from '../hooks/useImageImports';

const TEXTS = {
  cameraDenied: {
    title: 'Camera access is off',
    message:
      'Allow Pinfolio to use the camera in Settings, or choose photos you already have.',
  },
  cameraUnavailable: {
    title: 'The camera isn’t available',
    message: 'You can still choose photos you already have.',
  },
};

interface CameraFailureSheetProps {
  failure: CameraFailure;
  onSelectLibrary: () => void;
  onClose: () => void;
}

export function CameraFailureSheet({
  failure,
  onSelectLibrary,
  onClose,
}: CameraFailureSheetProps) {
  const {externalLinks} = useServices();
  const isDenied = failure === 'cameraDenied';

  function openSettings() {
    onClose();
    externalLinks.openAppSettings();
  }

  return (
    <Sheet
      title={TEXTS[failure].title}
      onDismiss={onClose}
      footer={
        <>
          {isDenied && <Button label="Open Settings" onPress={openSettings} />}
          <Button
            variant={isDenied ? 'secondary' : 'primary'}
            label="Choose from library"
            onPress={onSelectLibrary}
          />
        </>
      }>
      <AppText color="textSecondary">{TEXTS[failure].message}</AppText>
    </Sheet>
  );
}
