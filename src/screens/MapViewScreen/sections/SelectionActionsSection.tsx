import clsx from 'clsx';
import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Shapes from 'lucide-react-native/icons/shapes';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {BottomBar} from '@/components/BottomBar';
import {Icon} from '@/components/Icon';

import type {SelectionAction} from '../hooks/useMarkerSelection';

const BUTTONS = [
  {action: 'move', label: 'Move', glyph: FolderInput, color: 'textPrimary'},
  {action: 'copy', label: 'Copy', glyph: Copy, color: 'textPrimary'},
  {action: 'tag', label: 'Tag', glyph: Tag, color: 'textPrimary'},
  {action: 'icon', label: 'Icon', glyph: Shapes, color: 'textPrimary'},
  {action: 'delete', label: 'Delete', glyph: Trash, color: 'error'},
] as const;

interface SelectionActionsSectionProps {
  isDisabled: boolean;
  onSelect: (action: SelectionAction) => void;
}

export function SelectionActionsSection({
  isDisabled,
  onSelect,
}: SelectionActionsSectionProps) {
  return (
    <BottomBar>
      <View
        className={clsx(
          '-mx-3 -my-1.5 flex-row',
          isDisabled ? 'opacity-40' : 'opacity-100',
        )}>
        {BUTTONS.map(({action, label, glyph, color}) => (
          <Pressable
            key={action}
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onSelect(action)}
            className="min-h-14 flex-1 items-center justify-center gap-1 rounded-xl active:bg-fill">
            <Icon glyph={glyph} color={color} />
            <AppText variant="badge" color={color} maxFontSizeMultiplier={1.5}>
              {label}
            </AppText>
          </Pressable>
        ))}
      </View>
    </BottomBar>
  );
}
