import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText, type TextColor} from './AppText';
import {IconButton} from './IconButton';

const DISMISS_BUTTONS = {
  back: {glyph: ArrowLeft, label: 'Back'},
  close: {glyph: X, label: 'Close'},
};

interface TopBarProps {
  dismissKind: keyof typeof DISMISS_BUTTONS;
  onDismiss: () => void;
  title?: string;
  color?: TextColor;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

/** The header of a screen, including the top safe area. */
export function TopBar({
  dismissKind,
  onDismiss,
  title,
  color,
  children,
}: TopBarProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={{paddingTop: insets.top}}>
      <View className="min-h-[50px] flex-row items-center px-2">
        <IconButton
          {...DISMISS_BUTTONS[dismissKind]}
          glyphSize={24}
          color={color}
          onPress={onDismiss}
        />
        <View className="flex-1 px-1">
          {title !== undefined && (
            <AppText
              role="heading"
              variant="heading"
              color={color}
              numberOfLines={1}>
              {title}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}
