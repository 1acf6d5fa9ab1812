import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard} from 'react-native';

interface DiscardPrompt {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

/** Intercepts Close, Android Back and the iOS swipe. Returns null unless one awaits confirmation. */
export function useDiscardPrompt(
  hasUnsavedChanges: boolean,
): DiscardPrompt | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (blockedAction === null) {
    return null;
  }
  return {
    onDiscard: () => navigation.dispatch(blockedAction),
    onKeepEditing: () => setBlockedAction(null),
  };
}
