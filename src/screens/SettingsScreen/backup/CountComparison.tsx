import Image from 'lucide-react-native/icons/image';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {formatNumber} from '@/models/formatting';
import type {NotebookCounts} from '@/models/notebookContents';

const ROWS = [
  {key: 'mapCount', label: 'Maps', glyph: MapIcon},
  {key: 'markerCount', label: 'Markers', glyph: MapPin},
  {key: 'imageCount', label: 'Photos', glyph: Image},
] as const;

interface CountComparisonProps {
  /** Undefined if the phone's counts could not be read. */
  phoneCounts: NotebookCounts | undefined;
  backupCounts: NotebookCounts;
  backupHeading?: string;
}

export function CountComparison({
  phoneCounts,
  backupCounts,
  backupHeading = 'Backup',
}: CountComparisonProps) {
  return (
    <View className="overflow-hidden rounded-xl border border-divider">
      <View aria-hidden className="flex-row justify-end bg-fill px-4 py-2">
        {['This phone', backupHeading].map(heading => (
          <AppText
            key={heading}
            variant="badge"
            color="textSecondary"
            className="w-1/3 text-right">
            {heading}
          </AppText>
        ))}
      </View>
      {ROWS.map(({key, label, glyph}) => {
        const phoneText = phoneCounts ? formatNumber(phoneCounts[key]) : '?';
        const backupText = formatNumber(backupCounts[key]);
        return (
          <View
            key={key}
            accessible
            aria-label={`${label}: ${phoneText} on this phone, ${backupText} in the backup`}
            className="min-h-11 flex-row items-center border-t border-divider px-4">
            <Icon glyph={glyph} size={18} color="textTertiary" />
            <AppText className="flex-1 pl-2.5">{label}</AppText>
            <AppText color="textSecondary" className="min-w-[16%] text-right">
              {phoneText}
            </AppText>
            <AppText variant="bodyStrong" className="w-1/3 text-right">
              {backupText}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
