import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import {IconDisc} from './IconDisc';
import type {LabeledAction} from './LabeledAction';
import {StatusPanel} from './StatusPanel';

interface DeletedPanelProps {
  title: string;
  action: LabeledAction;
}

/** The state of a screen whose map or marker no longer exists. */
export function DeletedPanel({title, action}: DeletedPanelProps) {
  return (
    <StatusPanel
      illustration={<IconDisc glyph={MapPinOff} />}
      title={title}
      message="Everything else is just as you left it."
      action={action}
    />
  );
}
