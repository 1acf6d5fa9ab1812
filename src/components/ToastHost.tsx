import clsx from 'clsx';
import {useAtom} from 'jotai';
import X from 'lucide-react-native/icons/x';
import {useEffect} from 'react';
import {Pressable, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {type Toast, toastAtom} from '@/atoms/toast';
import {DARK_COLORS} from '@/theme/colors';

import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {getToastDurationMs} from './toastDuration';
import {useAnnouncement} from './useAnnouncement';
import {FADE_TRANSITION} from './useSlideTransition';

/** Clears a bottom bar or a floating button by 12. */
const BOTTOM_OFFSET = 84;
/** The toast is dark in both color schemes. */
const ACTION_TEXT_STYLE = {color: DARK_COLORS.accentPressed};

export function ToastHost() {
  const [toast, setToast] = useAtom(toastAtom);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const pendingTimer = getToastDurationMs(toast).then(durationMs =>
      setTimeout(() => setToast(null), durationMs),
    );
    return () => {
      pendingTimer.then(timer => clearTimeout(timer));
    };
  }, [toast, setToast]);

  return (
    <View
      // A flattened view would reparent the toast whenever pointerEvents changes.
      collapsable={false}
      pointerEvents={toast?.action ? 'box-none' : 'none'}
      style={{bottom: insets.bottom + BOTTOM_OFFSET}}
      className="absolute inset-x-5">
      <KeyboardStickyView>
        {toast && (
          <Animated.View {...FADE_TRANSITION}>
            <ToastContent {...toast} onDismiss={() => setToast(null)} />
          </Animated.View>
        )}
      </KeyboardStickyView>
    </View>
  );
}

interface ToastContentProps extends Toast {
  onDismiss: () => void;
}

function ToastContent({message, action, onDismiss}: ToastContentProps) {
  useAnnouncement(
    action
      ? `${message}. ${action.label} is at the bottom of the screen.`
      : message,
  );

  return (
    <View className="w-full max-w-[350px] flex-row items-center self-center rounded-lg bg-toast">
      <AppText
        role="alert"
        variant="label"
        color="white"
        className={clsx('flex-1 px-5 py-3.5', !action && 'text-center')}>
        {message}
      </AppText>
      {action && (
        <>
          <Pressable
            role="button"
            aria-label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            className="min-h-12 justify-center px-3 active:opacity-60">
            <AppText variant="button" style={ACTION_TEXT_STYLE}>
              {action.label}
            </AppText>
          </Pressable>
          <IconButton
            glyph={X}
            glyphSize={18}
            color="white"
            label="Dismiss message"
            onPress={onDismiss}
          />
        </>
      )}
    </View>
  );
}
