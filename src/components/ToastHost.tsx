import {useAtom} from 'jotai';
import {useEffect} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {toastAtom} from '@/atoms/toast';

import {AppText} from './AppText';
import {useAnnouncement} from './useAnnouncement';
import {FADE_TRANSITION} from './useSlideTransition';

const TOAST_DURATION_MS = 4000;

/** Clears a bottom bar or a floating button by 12. */
const BOTTOM_OFFSET = 84;

export function ToastHost() {
  const [toast, setToast] = useAtom(toastAtom);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  return (
    <View
      style={{bottom: insets.bottom + BOTTOM_OFFSET}}
      className="pointer-events-none absolute inset-x-5">
      <KeyboardStickyView>
        {toast && (
          <Animated.View {...FADE_TRANSITION}>
            <View className="w-full max-w-[350px] self-center rounded-lg bg-toast px-5 py-3.5">
              <AppText
                role="alert"
                variant="label"
                color="white"
                className="text-center">
                {toast.message}
              </AppText>
            </View>
          </Animated.View>
        )}
      </KeyboardStickyView>
    </View>
  );
}
