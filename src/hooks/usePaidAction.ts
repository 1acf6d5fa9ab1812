import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';

import {pendingPaidActionAtom} from '@/atoms/paidAction';

import {useIsEntitled} from './entitlement';

/** The returned function runs `action` at once with an entitlement, and otherwise after the paywall. */
export function usePaidAction(): (action: () => void) => void {
  const navigation = useNavigation();
  const isEntitled = useIsEntitled();
  const setPendingAction = useSetAtom(pendingPaidActionAtom);

  return action => {
    if (isEntitled) {
      action();
      return;
    }
    setPendingAction({run: action});
    navigation.navigate('Paywall');
  };
}
