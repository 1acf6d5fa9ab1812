import {useNavigation} from '@react-navigation/native';
import {Keyboard} from 'react-native';

export function useOpenMarker(): (markerId: string) => void {
  const navigation = useNavigation();

  return markerId => {
    Keyboard.dismiss();
    navigation.navigate('MarkerDetail', {markerId});
  };
}
