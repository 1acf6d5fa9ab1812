import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';

import {pendingPaidActionAtom} from '@/atoms/paidAction';

import {useHasPlan} from './entitlement';

/** The returned function runs `action` at once with the plan, and otherwise after the paywall. */
export function usePaidAction(): (action: () => void) => void {
  const navigation = useNavigation();
  const hasPlan = useHasPlan();
  const setPendingAction = useSetAtom(pendingPaidActionAtom);

  return action => {
    if (hasPlan) {
      action();
      return;
    }
    setPendingAction({run: action});
    navigation.navigate('Paywall');
  };
}
