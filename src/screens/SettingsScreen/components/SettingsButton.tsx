import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Pressable} from 'react-native';

import {Icon} from '@/components/Icon';
import {Spinner} from '@/components/Spinner';

import {SettingsRow, type SettingsRowProps} from './SettingsRow';

interface SettingsButtonProps extends SettingsRowProps {
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function SettingsButton({
  isBusy = false,
  isDisabled = false,
  onPress,
  color,
  children,
  ...rowProps
}: SettingsButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.caption}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className="active:bg-fill">
      <SettingsRow {...rowProps} color={isDisabled ? 'textTertiary' : color}>
        {children}
        {isBusy ? (
          <Spinner />
        ) : (
          <Icon
            glyph={ChevronRight}
            size={20}
            color={isDisabled ? 'divider' : 'controlBorder'}
          />
        )}
      </SettingsRow>
    </Pressable>
  );
}
