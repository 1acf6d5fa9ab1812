import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {View} from 'react-native';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {useAnnouncement} from './useAnnouncement';

interface FieldErrorProps {
  message: string;
}

export function FieldError({message}: FieldErrorProps) {
  useAnnouncement(message);

  return (
    <View className="flex-row gap-1">
      <View className="pt-0.5">
        <Icon glyph={CircleAlert} size={14} color="error" />
      </View>
      <AppText role="alert" variant="caption" color="error" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
