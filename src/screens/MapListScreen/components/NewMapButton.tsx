import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '@/components/Button';

interface NewMapButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

export function NewMapButton({isDisabled, onPress}: NewMapButtonProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={{bottom: insets.bottom}} className="absolute right-5 mb-3">
      <Button
        size="floating"
        glyph={Plus}
        label="New map"
        isDisabled={isDisabled}
        onPress={onPress}
      />
    </View>
  );
}
