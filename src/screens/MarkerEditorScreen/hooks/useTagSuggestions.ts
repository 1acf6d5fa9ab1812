import {useMemo} from 'react';

import {useTags} from '@/hooks/markers';
import {normalizeSearchText} from '@/models/search';
import {type Tag, getTagName} from '@/models/tag';

const MAX_SUGGESTIONS = 10;

/** The most used tags of all maps that contain `searchText`. */
export function useTagSuggestions(
  excludedTags: string[],
  searchText: string,
): Tag[] {
  const {data: tags} = useTags();
  // Normalizing thousands of tags is too slow to repeat on each keystroke.
  const candidates = useMemo(
    () =>
      (tags ?? []).map(tag => ({
        ...tag,
        normalizedName: normalizeSearchText(tag.displayName),
      })),
    [tags],
  );
  const excludedNames = new Set(excludedTags.map(getTagName));
  const normalizedText = normalizeSearchText(searchText);

  return candidates
    .filter(
      ({name, normalizedName}) =>
        normalizedName.includes(normalizedText) && !excludedNames.has(name),
    )
    .slice(0, MAX_SUGGESTIONS);
}
