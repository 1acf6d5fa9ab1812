import type {ViewStyle} from 'react-native';

export const FLOATING_SHADOW: ViewStyle = {
  boxShadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
};
