export const MAX_MAP_BOOKS = 100;
export const MAX_MARKERS_PER_MAP = 100;
export const MAX_IMAGES_PER_MARKER = 100;
export const MAX_TAGS_PER_MARKER = 20;

// Lengths count Unicode code points.
export const MAX_MAP_NAME_LENGTH = 60;
export const MAX_MAP_PURPOSE_LENGTH = 200;
export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_PHONE_LENGTH = 30;
export const MAX_WEBSITE_LENGTH = 2000;
export const MAX_TAG_LENGTH = 30;
