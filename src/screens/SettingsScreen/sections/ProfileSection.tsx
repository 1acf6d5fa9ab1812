import {useNavigation} from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {useSession} from '@/hooks/session';

const STATUS_CAPTIONS = {
  signedOut: 'Your maps are on this phone',
  signedIn: 'Signed in',
  expired: 'Your session has ended',
};

export function ProfileSection() {
  const navigation = useNavigation();
  const {data: session} = useSession();

  return (
    <View className="mx-5 mb-5 mt-2 min-h-24 flex-row flex-wrap items-center gap-3 rounded-xl bg-accentSoft p-4">
      <View className="h-12 w-12 items-center justify-center rounded-full bg-accent">
        <Icon glyph={UserRound} size={24} color="onAccent" />
      </View>
      {session && (
        <>
          <View className="min-w-[140px] flex-[99]">
            <AppText variant="bodyStrong">
              {session.account?.email ?? 'Not signed in'}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {STATUS_CAPTIONS[session.status]}
            </AppText>
          </View>
          {session.status !== 'signedIn' && (
            <Button
              size="bar"
              label="Sign in"
              onPress={() => navigation.navigate('SignIn')}
              className="grow"
            />
          )}
        </>
      )}
    </View>
  );
}
