import {
  CommonActions,
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {Keyboard} from 'react-native';

import {useShowToast} from '@/hooks/useShowToast';

interface EditorExitOptions {
  hasChanges: boolean;
  isSaved: boolean;
  /** Called when the user leaves the editor, with or without saving. */
  onExit: () => void;
}

interface EditorExit {
  /** Null unless a navigation awaits confirmation. */
  discardPrompt: {onDiscard: () => void; onKeepEditing: () => void} | null;
}

/** Goes back after a save. With unsaved changes, intercepts Close, Android Back and the iOS swipe. */
export function useEditorExit({
  hasChanges,
  isSaved,
  onExit,
}: EditorExitOptions): EditorExit {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const needsConfirmation = hasChanges && !isSaved;

  usePreventRemove(needsConfirmation, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  const reportUnblockedExit = useEffectEvent(() => {
    if (!needsConfirmation) {
      onExit();
    }
  });
  useEffect(
    () => navigation.addListener('beforeRemove', () => reportUnblockedExit()),
    [navigation],
  );

  // usePreventRemove blocks goBack until its own effects have seen isSaved.
  useEffect(() => {
    if (isSaved) {
      // The target closes this screen even if an incoming file has opened another above it.
      navigation.dispatch(state => ({
        ...CommonActions.goBack(),
        target: state.key,
      }));
      showToast('Marker saved');
    }
  }, [isSaved, navigation, showToast]);

  return {
    discardPrompt: blockedAction && {
      onDiscard: () => {
        onExit();
        navigation.dispatch(blockedAction);
      },
      onKeepEditing: () => setBlockedAction(null),
    },
  };
}
