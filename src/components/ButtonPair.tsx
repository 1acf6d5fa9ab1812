import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useHasLargeText} from './useHasLargeText';

interface ButtonPairProps {
  secondary: ReactNode;
  primary: ReactNode;
}

export function ButtonPair({secondary, primary}: ButtonPairProps) {
  const hasLargeText = useHasLargeText();

  if (hasLargeText) {
    return (
      <View className="gap-2">
        {primary}
        {secondary}
      </View>
    );
  }
  return (
    <View className="flex-row gap-2">
      <View className="min-w-[33%]">{secondary}</View>
      <View className="flex-1">{primary}</View>
    </View>
  );
}
