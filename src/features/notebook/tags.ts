import {renameTagRows} from '@/database/tagRepository';
import {tagSchema} from '@/models/tagForm';

import type {Notebook} from './notebook';

export interface TagRename {
  tagName: string;
  displayName: string;
}

/** Applies to all maps. If a tag named `displayName` exists, the two merge. */
export function renameTag(
  {database}: Notebook,
  {tagName, displayName}: TagRename,
): Promise<void> {
  return database.runTransaction(transaction =>
    renameTagRows(transaction, tagName, tagSchema.parse(displayName)),
  );
}
