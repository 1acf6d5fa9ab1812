import clsx from 'clsx';
import {View} from 'react-native';

import {AppText} from './AppText';

interface BadgeProps {
  label: string;
  isAccented?: boolean;
}

export function Badge({label, isAccented = false}: BadgeProps) {
  return (
    <View
      className={clsx(
        'max-w-full shrink rounded-md px-2 py-1',
        isAccented ? 'bg-accentSoft' : 'bg-fill',
      )}>
      <AppText
        variant="badge"
        color={isAccented ? 'accent' : 'textSecondary'}
        numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}
