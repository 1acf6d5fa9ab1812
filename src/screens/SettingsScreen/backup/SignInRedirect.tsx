import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

interface SignInRedirectProps {
  onClose: () => void;
}

/** Replaces an overlay whose session has ended with the sign-in screen. */
export function SignInRedirect({onClose}: SignInRedirectProps) {
  const navigation = useNavigation();
  const openSignIn = useEffectEvent(() => {
    onClose();
    navigation.navigate('SignIn');
  });
  useEffect(() => openSignIn(), []);
  return null;
}
