import type {LucideIcon} from 'lucide-react-native';
import {Pressable} from 'react-native';

import {AppText} from './AppText';
import {Icon} from './Icon';
import type {LabeledAction} from './LabeledAction';

interface OptionRowProps extends LabeledAction {
  glyph: LucideIcon;
}

/** One choice in a sheet. */
export function OptionRow({glyph, label, onPress}: OptionRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 rounded-xl bg-fill px-4 py-2 active:bg-divider">
      <Icon glyph={glyph} color="accent" />
      <AppText variant="bodyStrong" className="flex-1">
        {label}
      </AppText>
    </Pressable>
  );
}
