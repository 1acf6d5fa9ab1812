import {useNavigation} from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {useIsEntitled} from '@/hooks/entitlement';
import {useSession} from '@/hooks/session';

export function ProfileSection() {
  const navigation = useNavigation();
  const {data: session} = useSession();
  const isEntitled = useIsEntitled();
  const isSignedIn = session?.status === 'signedIn';
  const entitlementLabel = isEntitled ? 'Pinfolio Plus' : 'Free plan';

  return (
    <View className="mx-5 mb-5 mt-2 min-h-24 justify-center gap-4 rounded-xl bg-accentSoft p-4">
      <View className="flex-row items-center gap-3">
        <View className="h-12 w-12 items-center justify-center rounded-full bg-surface">
          <Icon
            glyph={isEntitled ? Sparkles : UserRound}
            size={24}
            color="accent"
          />
        </View>
        <View className="flex-1">
          <AppText
            variant="bodyStrong"
            numberOfLines={1}
            ellipsizeMode="middle">
            {session?.account?.email ?? 'Not signed in'}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {session?.status === 'expired'
              ? 'Your session has ended'
              : entitlementLabel}
          </AppText>
        </View>
      </View>
      {!isSignedIn && (
        <Button
          size="compact"
          label="Sign in"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {isSignedIn && !isEntitled && (
        <Button
          size="compact"
          label="Upgrade"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </View>
  );
}
