import TagIcon from 'lucide-react-native/icons/tag';
import {View} from 'react-native';

import {ChoiceRow} from '@/components/ChoiceRow';
import {Icon} from '@/components/Icon';
import {formatCount} from '@/models/formatting';
import type {Tag} from '@/models/tag';

interface TagChoicesProps {
  /** With their use counts among `markerCount` markers. */
  tags: Tag[];
  markerCount: number;
  selectedTagName: string | undefined;
  onSelect: (tag: Tag) => void;
}

export function TagChoices({
  tags,
  markerCount,
  selectedTagName,
  onSelect,
}: TagChoicesProps) {
  return (
    <View role="radiogroup" aria-label="Tag to remove" className="gap-2">
      {tags.map(tag => (
        <ChoiceRow
          key={tag.name}
          illustration={
            <Icon glyph={TagIcon} size={20} color="textSecondary" />
          }
          label={tag.displayName}
          caption={`On ${tag.useCount} of ${formatCount(markerCount, 'marker')}`}
          isSelected={tag.name === selectedTagName}
          onSelect={() => onSelect(tag)}
        />
      ))}
    </View>
  );
}
