import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

import {useShowToast} from '@/hooks/useShowToast';

interface EditorExitOptions {
  hasChanges: boolean;
  isSaved: boolean;
}

interface EditorExit {
  /** Null unless a navigation awaits confirmation. */
  discardPrompt: {onDiscard: () => void; onKeepEditing: () => void} | null;
}

/** Goes back after a save. With unsaved changes, intercepts Close, Android Back and the iOS swipe. */
export function useEditorExit({
  hasChanges,
  isSaved,
}: EditorExitOptions): EditorExit {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges && !isSaved, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // usePreventRemove blocks goBack until its own effects have seen isSaved.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
      showToast('Marker saved');
    }
  }, [isSaved, navigation, showToast]);

  return {
    discardPrompt: blockedAction && {
      onDiscard: () => navigation.dispatch(blockedAction),
      onKeepEditing: () => setBlockedAction(null),
    },
  };
}
