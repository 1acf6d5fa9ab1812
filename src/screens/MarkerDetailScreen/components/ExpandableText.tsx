import {useState} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';

const COLLAPSED_LINE_COUNT = 6;

interface ExpandableTextProps {
  text: string;
}

export function ExpandableText({text}: ExpandableTextProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [probeHeight, setProbeHeight] = useState(0);
  // An invisible copy is allowed one more line. If it is taller, the text is truncated.
  const isTruncated = probeHeight > visibleHeight + 1;

  return (
    <View className="mx-5">
      <View
        aria-hidden
        className="pointer-events-none absolute inset-x-0 opacity-0">
        <AppText
          numberOfLines={COLLAPSED_LINE_COUNT + 1}
          onLayout={event => setProbeHeight(event.nativeEvent.layout.height)}>
          {text}
        </AppText>
      </View>
      <AppText
        // Android does not ellipsize selectable text.
        selectable={!isTruncated}
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        onLayout={event => setVisibleHeight(event.nativeEvent.layout.height)}>
        {text}
      </AppText>
      {(isTruncated || isExpanded) && (
        <Button
          variant="text"
          size="compact"
          label={isExpanded ? 'Show less' : 'Show more'}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-mb-2.5 -ml-2 self-start"
        />
      )}
    </View>
  );
}
