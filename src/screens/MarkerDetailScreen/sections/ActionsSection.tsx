import ExternalLink from 'lucide-react-native/icons/external-link';

import {BottomBar} from '@/components/BottomBar';
import {Button} from '@/components/Button';

interface ActionsSectionProps {
  onOpenInMapApp: () => void;
}

export function ActionsSection({onOpenInMapApp}: ActionsSectionProps) {
  return (
    <BottomBar>
      <Button
        size="bar"
        glyph={ExternalLink}
        label="Open in…"
        onPress={onOpenInMapApp}
      />
    </BottomBar>
  );
}
