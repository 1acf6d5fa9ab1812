import {type RefCallBack, useController, useWatch} from 'react-hook-form';

import {getTagsErrorMessage} from '@/models/markerForm';
import {mergeTags, splitTagInput} from '@/models/tag';

import {useMarkerForm} from './useMarkerForm';

interface TagInput {
  inputRef: RefCallBack;
  tags: string[];
  pendingText: string;
  errorMessage: string | undefined;
  changeText: (text: string) => void;
  /** Replaces the input's text with `text` and ends the tag, as a separator does. */
  commitText: (text: string) => void;
  removeTag: (tag: string) => void;
}

export function useTagInput(): TagInput {
  const {control, getValues, setValue, trigger} = useMarkerForm();
  const {field, fieldState} = useController({control, name: 'pendingTagText'});

  function setTags(tags: string[]) {
    setValue('tags', tags, {shouldDirty: true});
    trigger('pendingTagText');
  }

  function changeText(text: string) {
    const {completedTags, pendingText} = splitTagInput(text);
    const rejectedTags: string[] = [];
    let tags = getValues('tags');

    for (const tag of completedTags) {
      const mergedTags = mergeTags(tags, [tag]);
      if (getTagsErrorMessage(mergedTags) === null) {
        tags = mergedTags;
      } else {
        rejectedTags.push(tag);
      }
    }
    // Rejected tags stay in the input, where the schema reports the reason.
    field.onChange([...rejectedTags, pendingText].filter(Boolean).join(', '));
    setTags(tags);
  }

  return {
    inputRef: field.ref,
    tags: useWatch({control, name: 'tags'}),
    pendingText: field.value,
    errorMessage: fieldState.error?.message,
    changeText,
    commitText: text => changeText(`${text},`),
    removeTag: removedTag =>
      setTags(getValues('tags').filter(tag => tag !== removedTag)),
  };
}
