import CircleAlert from 'lucide-react-native/icons/circle-alert';

import {IconDisc} from './IconDisc';
import {StatusPanel} from './StatusPanel';

interface ErrorPanelProps {
  title: string;
  onRetry: () => void;
}

/** The state of a screen whose local data could not be read. */
export function ErrorPanel({title, onRetry}: ErrorPanelProps) {
  return (
    <StatusPanel
      illustration={<IconDisc glyph={CircleAlert} tone="error" />}
      title={title}
      message="Nothing has been deleted. If this keeps happening, restart Pinfolio."
      action={{label: 'Try again', onPress: onRetry}}
    />
  );
}
