import type {LucideIcon} from 'lucide-react-native';
import {ScrollView, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import type {LabeledAction} from '@/components/LabeledAction';
import {useAnnouncement} from '@/components/useAnnouncement';

interface DarkStatusPanelProps {
  glyph: LucideIcon;
  title: string;
  message: string;
  action: LabeledAction;
}

/** A `StatusPanel` for a background that is black in both color schemes. */
export function DarkStatusPanel({
  glyph,
  title,
  message,
  action,
}: DarkStatusPanelProps) {
  useAnnouncement(title);

  return (
    <ScrollView contentContainerClassName="grow items-center justify-center px-5 pb-20 pt-6">
      <View className="mb-5 rounded-full bg-toast p-5">
        <Icon glyph={glyph} size={32} color="white" />
      </View>
      <AppText
        role="heading"
        variant="heading"
        color="white"
        className="max-w-full text-center">
        {title}
      </AppText>
      <AppText
        color="white"
        className="mt-1 max-w-[280px] text-center opacity-75">
        {message}
      </AppText>
      <Button {...action} className="mt-6 min-w-[180px]" />
    </ScrollView>
  );
}
