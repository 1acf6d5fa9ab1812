import SearchX from 'lucide-react-native/icons/search-x';

import {IconDisc} from './IconDisc';
import {StatusPanel} from './StatusPanel';

interface NoMatchPanelProps {
  title: string;
  message: string;
  onClearSearch: () => void;
}

/** The state of a search without results. */
export function NoMatchPanel({onClearSearch, ...text}: NoMatchPanelProps) {
  return (
    <StatusPanel
      illustration={<IconDisc glyph={SearchX} />}
      action={{label: 'Clear search', onPress: onClearSearch}}
      {...text}
    />
  );
}
