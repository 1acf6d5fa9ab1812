import {useNavigation} from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import {useSession} from '@/hooks/session';
import {useIsOnline} from '@/hooks/useIsOnline';

import {useSettingsOverlay} from '../SettingsOverlayContext';
import {DeleteAccountSheet} from '../components/DeleteAccountSheet';
import {SettingsButton} from '../components/SettingsButton';
import {SettingsGroup} from '../components/SettingsGroup';
import {SignOutSheet} from '../components/SignOutSheet';

export function AccountSection() {
  const navigation = useNavigation();
  const {data: session} = useSession();
  const isOnline = useIsOnline();
  const {showOverlay, closeOverlay} = useSettingsOverlay();

  return (
    <SettingsGroup label="Account">
      {session?.status !== 'signedIn' && (
        <SettingsButton
          glyph={LogIn}
          title="Sign in with email"
          caption={
            isOnline
              ? 'Signing in uploads nothing'
              : 'Signing in needs connection'
          }
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {session?.account && (
        <>
          <SettingsButton
            glyph={LogOut}
            title="Sign out"
            caption="Your maps stay on this phone"
            onPress={() => showOverlay(<SignOutSheet onClose={closeOverlay} />)}
          />
          <SettingsButton
            glyph={UserRoundX}
            title="Delete account"
            caption={
              isOnline ? undefined : 'Deleting your account needs connection'
            }
            color="error"
            isDisabled={!isOnline}
            onPress={() =>
              showOverlay(<DeleteAccountSheet onClose={closeOverlay} />)
            }
          />
        </>
      )}
    </SettingsGroup>
  );
}
