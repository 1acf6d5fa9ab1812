import {type ReactNode, type Ref, useState} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Keeps a field's error or the tag suggestions visible below the caret. */
const CARET_CLEARANCE = 76;

interface FormLayoutProps {
  scrollViewRef: Ref<KeyboardAwareScrollViewRef>;
  /** Follows the keyboard. It pads for the bottom safe area, which the keyboard covers. */
  footer: ReactNode;
  children: ReactNode;
}

export function FormLayout({scrollViewRef, footer, children}: FormLayoutProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <View className="flex-1">
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={footerHeight - insets.bottom + CARET_CLEARANCE}
          disableScrollOnKeyboardHide
          keyboardShouldPersistTaps="handled">
          <View className="gap-4 px-5 pb-6 pt-1">{children}</View>
        </KeyboardAwareScrollView>
      </View>
      <KeyboardStickyView
        offset={{opened: insets.bottom}}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
        {footer}
      </KeyboardStickyView>
    </>
  );
}
