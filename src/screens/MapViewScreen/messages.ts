interface StatusText {
  title: string;
  message: string;
}

export const EMPTY_MAP_TITLE = 'Add your first marker';

export function getNoMatchText(selectedTagCount: number): StatusText {
  const title = 'No markers match';
  switch (selectedTagCount) {
    case 0:
      return {title, message: 'Search looks in titles, notes and tags.'};
    case 1:
      return {title, message: 'No marker with this tag has that text.'};
    default:
      return {title, message: 'A marker needs every selected tag.'};
  }
}
