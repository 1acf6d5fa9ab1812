import clsx from 'clsx';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';

const BENEFITS = [
  {
    glyph: CloudUpload,
    title: 'Cloud backup',
    description: 'Your maps and photos, kept safe',
  },
  {
    glyph: FileSpreadsheet,
    title: 'CSV export',
    description: 'Every marker in one spreadsheet',
  },
  {
    glyph: TabletSmartphone,
    title: 'One plan on every device',
    description: 'Sign in on iPhone or Android',
  },
];

interface BenefitsSectionProps {
  isCompact: boolean;
}

export function BenefitsSection({isCompact}: BenefitsSectionProps) {
  return (
    <View>
      {BENEFITS.map(({glyph, title, description}) => (
        <View
          key={title}
          accessible
          className={clsx(
            'flex-row items-center gap-3',
            isCompact ? 'py-1' : 'py-2.5',
          )}>
          <IconTile glyph={glyph} size={44} className="rounded-xl" />
          <View className="flex-1">
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="footnote" color="textSecondary">
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
