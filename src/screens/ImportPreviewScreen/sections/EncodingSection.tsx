import {Pressable} from 'react-native';

import {AppText} from '@/components/AppText';

const LABEL = 'Letters look wrong?';

interface EncodingSectionProps {
  /** Non-ASCII text of the file. Without any, the encoding makes no difference. */
  samples: string[];
  onChange: () => void;
}

export function EncodingSection({samples, onChange}: EncodingSectionProps) {
  if (samples.length === 0) {
    return null;
  }
  const sampleText = samples.join(' · ');

  return (
    <Pressable
      role="button"
      aria-label={LABEL}
      accessibilityHint={sampleText}
      onPress={() => onChange()}
      className="mx-5 mb-4 min-h-11 gap-0.5 rounded-xl bg-fill px-3.5 py-2.5 active:bg-divider">
      <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
        {sampleText}
      </AppText>
      <AppText variant="label" color="accent">
        {LABEL}
      </AppText>
    </Pressable>
  );
}
