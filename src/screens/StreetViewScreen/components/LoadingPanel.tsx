import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Spinner} from '@/components/Spinner';

export function LoadingPanel() {
  return (
    <View className="flex-1 items-center justify-center gap-3 px-5 pb-20">
      <Spinner color="white" />
      <AppText color="white" className="text-center opacity-75">
        Looking for Street View…
      </AppText>
    </View>
  );
}
