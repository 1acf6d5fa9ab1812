import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';

const CREDITS = [
  {subject: 'Maps and Street View', source: '© Google'},
  {
    subject: 'Route data',
    source: '© OpenStreetMap contributors, Open Database License',
  },
  {subject: 'Typeface', source: 'Pretendard, SIL Open Font License'},
  {subject: 'Icons', source: 'Lucide, ISC License'},
];

interface CreditsSheetProps {
  onClose: () => void;
}

export function CreditsSheet({onClose}: CreditsSheetProps) {
  return (
    <Sheet
      title="Credits"
      onDismiss={onClose}
      footer={<Button variant="secondary" label="Done" onPress={onClose} />}>
      {CREDITS.map(({subject, source}) => (
        <View key={subject} accessible>
          <AppText variant="bodyStrong">{subject}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {source}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}
