import {useMemo, useState} from 'react';

import {
  type CoordinateInput,
  parseCoordinateInput,
} from '@/models/coordinateInput';
import type {Marker} from '@/models/marker';
import {filterMarkers} from '@/models/search';
import {type Tag, countTags} from '@/models/tag';

const NO_MARKERS: Marker[] = [];

export interface MarkerFilterState {
  searchText: string;
  coordinateInput: CoordinateInput;
  /** `searchText`, or '' if it is a position or map link that no marker contains. */
  filterText: string;
  /** The tags of this map, most used first. */
  tags: Tag[];
  selectedTagNames: string[];
  isActive: boolean;
  totalMarkerCount: number;
  matchingMarkers: Marker[];
  setSearchText: (text: string) => void;
  toggleTag: (tagName: string) => void;
  clearFilter: () => void;
}

export function useMarkerFilter(
  markers: Marker[] = NO_MARKERS,
): MarkerFilterState {
  const [searchText, setSearchText] = useState('');
  const [selectedTagNames, setSelectedTagNames] = useState<string[]>([]);

  const tags = useMemo(() => countTags(markers), [markers]);
  // A tag that has left the map has no chip to deselect it with.
  const remainingTagNames = selectedTagNames.filter(tagName =>
    tags.some(({name}) => name === tagName),
  );
  if (remainingTagNames.length < selectedTagNames.length) {
    setSelectedTagNames(remainingTagNames);
  }

  const coordinateInput = useMemo(
    () => parseCoordinateInput(searchText),
    [searchText],
  );
  const isSearch =
    coordinateInput.kind === 'notPosition' ||
    filterMarkers(markers, {searchText, tagNames: []}).length > 0;
  const filterText = isSearch ? searchText : '';
  const matchingMarkers = useMemo(
    () =>
      filterMarkers(markers, {
        searchText: filterText,
        tagNames: selectedTagNames,
      }),
    [markers, filterText, selectedTagNames],
  );

  function toggleTag(tagName: string) {
    setSelectedTagNames(
      selectedTagNames.includes(tagName)
        ? selectedTagNames.filter(name => name !== tagName)
        : [...selectedTagNames, tagName],
    );
  }

  function clearFilter() {
    setSearchText('');
    setSelectedTagNames([]);
  }

  return {
    searchText,
    coordinateInput,
    filterText,
    tags,
    selectedTagNames,
    isActive: filterText.trim() !== '' || selectedTagNames.length > 0,
    totalMarkerCount: markers.length,
    matchingMarkers,
    setSearchText,
    toggleTag,
    clearFilter,
  };
}
