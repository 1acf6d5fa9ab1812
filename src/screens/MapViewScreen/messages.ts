interface StatusText {
  title: string;
  message: string;
}

export function getEmptyMapText(hasMap: boolean): StatusText {
  return {
    title: 'Add your first marker',
    message: hasMap
      ? 'Touch and hold anywhere on the map.'
      : 'Tap “Add at my location”, or paste coordinates or a map link into the search field.',
  };
}

export function getNoMatchText(selectedTagCount: number): StatusText {
  return {
    title: 'No markers match',
    message:
      selectedTagCount > 0
        ? 'A marker needs every selected tag.'
        : 'Search looks in titles, notes and tags.',
  };
}
