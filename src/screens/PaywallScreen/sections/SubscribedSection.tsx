import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {IconDisc} from '@/components/IconDisc';
import {useAnnouncement} from '@/components/useAnnouncement';
import {OUTCOME_MESSAGES} from '@/features/entitlement/messages';

interface SubscribedSectionProps {
  onContinue: () => void;
}

export function SubscribedSection({onContinue}: SubscribedSectionProps) {
  useAnnouncement(OUTCOME_MESSAGES.subscribed);

  return (
    <View className="grow gap-4 pb-3">
      <View className="grow items-center justify-center gap-3">
        <IconDisc glyph={Check} tone="success" />
        <AppText role="heading" variant="heading">
          {OUTCOME_MESSAGES.subscribed}
        </AppText>
      </View>
      <Button label="Continue" onPress={onContinue} />
    </View>
  );
}
