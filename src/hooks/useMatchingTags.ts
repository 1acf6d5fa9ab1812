import {useMemo} from 'react';

import {normalizeSearchText} from '@/models/search';
import type {Tag} from '@/models/tag';

import {useTags} from './markers';

/** The tags of all maps that contain `searchText`, most used first. */
export function useMatchingTags(searchText: string): Tag[] {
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
  const normalizedText = normalizeSearchText(searchText);

  return candidates.filter(({normalizedName}) =>
    normalizedName.includes(normalizedText),
  );
}
