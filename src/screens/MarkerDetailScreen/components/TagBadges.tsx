import {useState} from 'react';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';

/** More tags could push the images and the note off the first screen. */
const COLLAPSED_TAG_COUNT = 6;

interface TagBadgesProps {
  tags: string[];
}

export function TagBadges({tags}: TagBadgesProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTags = isExpanded ? tags : tags.slice(0, COLLAPSED_TAG_COUNT);

  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {visibleTags.map(tag => (
        <Badge key={tag} label={tag} />
      ))}
      {visibleTags.length < tags.length && (
        <Button
          variant="text"
          size="compact"
          label={`Show all ${tags.length}`}
          onPress={() => setIsExpanded(true)}
          className="-my-2.5"
        />
      )}
    </View>
  );
}
