import {View} from 'react-native';

import {useFloatingActionsHeight} from './useFloatingActionsHeight';

/** A list footer that lets the last row scroll clear of floating buttons. */
export function FloatingButtonSpacer() {
  return <View style={{height: useFloatingActionsHeight()}} />;
}
