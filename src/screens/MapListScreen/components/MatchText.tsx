import {Text} from 'react-native';

import {AppText, type TextColor} from '@/components/AppText';
import type {TextRange} from '@/models/searchMatch';

interface MatchTextProps {
  text: string;
  /** The part of `text` to embolden. */
  range: TextRange | null;
  variant?: 'body' | 'footnote';
  color?: TextColor;
}

export function MatchText({text, range, ...textProps}: MatchTextProps) {
  const {start, end} = range ?? {start: 0, end: 0};

  return (
    <AppText {...textProps} numberOfLines={1} className="shrink">
      {text.slice(0, start)}
      <Text className="font-bold text-textPrimary">
        {text.slice(start, end)}
      </Text>
      {text.slice(end)}
    </AppText>
  );
}
