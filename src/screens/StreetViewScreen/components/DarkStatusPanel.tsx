import type {LucideIcon} from 'lucide-react-native';

import {IconDisc} from '@/components/IconDisc';
import type {LabeledAction} from '@/components/LabeledAction';
import {StatusPanel} from '@/components/StatusPanel';
import {useAnnouncement} from '@/components/useAnnouncement';

interface DarkStatusPanelProps {
  glyph: LucideIcon;
  title: string;
  message: string;
  action: LabeledAction;
}

export function DarkStatusPanel({glyph, ...panelProps}: DarkStatusPanelProps) {
  useAnnouncement(panelProps.title);

  return (
    <StatusPanel
      {...panelProps}
      illustration={<IconDisc glyph={glyph} tone="white" />}
      isOnBlack
    />
  );
}
