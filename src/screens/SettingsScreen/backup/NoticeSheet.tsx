import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {ButtonPair} from '@/components/ButtonPair';
import {IconDisc} from '@/components/IconDisc';
import type {LabeledAction} from '@/components/LabeledAction';
import {Sheet} from '@/components/Sheet';
import {useAnnouncement} from '@/components/useAnnouncement';

const GLYPHS = {
  accent: CloudDownload,
  error: CircleAlert,
  warning: TriangleAlert,
};

interface NoticeSheetProps {
  tone: keyof typeof GLYPHS;
  title: string;
  message: string;
  action?: LabeledAction;
  closeLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

export function NoticeSheet({
  tone,
  title,
  message,
  action,
  closeLabel = 'Close',
  onClose,
  children,
}: NoticeSheetProps) {
  useAnnouncement(title);
  const closeButton = (
    <Button variant="secondary" label={closeLabel} onPress={onClose} />
  );

  return (
    <Sheet
      title={title}
      titleAccessory={<IconDisc glyph={GLYPHS[tone]} size={44} tone={tone} />}
      onDismiss={onClose}
      footer={
        action ? (
          <ButtonPair
            secondary={closeButton}
            primary={<Button {...action} />}
          />
        ) : (
          closeButton
        )
      }>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Sheet>
  );
}
