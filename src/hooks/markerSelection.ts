import type {MarkerMove} from '@/database/markerSelectionRepository';
import {
  type IconUpdate,
  type MarkerCopy,
  type TagAddition,
  type TagRemoval,
  addTag,
  copyMarkers,
  moveMarkers,
  removeTag,
  setMarkerIcons,
} from '@/features/notebook/markerSelection';
import {deleteMarkers} from '@/features/notebook/markers';

import {type NotebookMutation, useNotebookMutation} from './notebook';

export function useMoveMarkers(): NotebookMutation<MarkerMove> {
  return useNotebookMutation(moveMarkers);
}

export function useCopyMarkers(): NotebookMutation<MarkerCopy> {
  return useNotebookMutation(copyMarkers);
}

export function useAddTag(): NotebookMutation<TagAddition> {
  return useNotebookMutation(addTag);
}

export function useRemoveTag(): NotebookMutation<TagRemoval> {
  return useNotebookMutation(removeTag);
}

export function useSetMarkerIcons(): NotebookMutation<IconUpdate> {
  return useNotebookMutation(setMarkerIcons);
}

export function useDeleteMarkers(): NotebookMutation<readonly string[]> {
  return useNotebookMutation(deleteMarkers);
}
