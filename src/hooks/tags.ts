import {type TagRename, renameTag} from '@/features/notebook/tags';

import {type NotebookMutation, useNotebookMutation} from './notebook';

export function useRenameTag(): NotebookMutation<TagRename> {
  return useNotebookMutation(renameTag);
}
