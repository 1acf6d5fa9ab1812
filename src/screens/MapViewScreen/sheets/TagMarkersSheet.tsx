import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {SegmentedControl} from '@/components/SegmentedControl';
import {useAddTag, useRemoveTag} from '@/hooks/markerSelection';
import {SubmitSheet} from '@/modals/SubmitSheet';
import {TagField} from '@/modals/TagField';
import {TagSuggestions} from '@/modals/TagSuggestions';
import {formatCount} from '@/models/formatting';
import {type Tag, countTags} from '@/models/tag';
import {type TagFormValues, tagFormSchema} from '@/models/tagForm';

import {TagChoices} from '../components/TagChoices';
import type {BulkEditSheetProps} from './BulkEditSheetProps';

const OPERATIONS = [
  {value: 'add', label: 'Add', accessibilityLabel: 'Add a tag'},
  {value: 'remove', label: 'Remove', accessibilityLabel: 'Remove a tag'},
] as const;

export function TagMarkersSheet({
  markers,
  onComplete,
  onClose,
}: BulkEditSheetProps) {
  const addTag = useAddTag();
  const removeTag = useRemoveTag();
  const [operation, setOperation] = useState<'add' | 'remove'>('add');
  const [tagToRemove, setTagToRemove] = useState<Tag | null>(null);
  const {control, handleSubmit, setValue} = useForm({
    defaultValues: {displayName: ''},
    resolver: zodResolver(tagFormSchema),
  });
  const inputText = useWatch({control, name: 'displayName'});
  const markerIds = markers.map(({id}) => id);
  const tags = countTags(markers);
  const isAdding = operation === 'add';

  async function submitAddition({displayName}: TagFormValues) {
    await addTag.mutateAsync({markerIds, displayName});
    onComplete(`Tag “${displayName}” added`);
  }

  async function submitRemoval() {
    if (tagToRemove !== null) {
      await removeTag.mutateAsync({markerIds, tagName: tagToRemove.name});
      onComplete(`Tag “${tagToRemove.displayName}” removed`);
    }
  }

  return (
    <SubmitSheet
      title={`Tag ${formatCount(markers.length, 'marker')}`}
      submitLabel={isAdding ? 'Add tag' : 'Remove tag'}
      isSubmitDisabled={!isAdding && tagToRemove === null}
      hasUnsavedInput={inputText !== ''}
      onSubmit={isAdding ? handleSubmit(submitAddition) : submitRemoval}
      onClose={onClose}>
      {tags.length > 0 && (
        <View className="items-start">
          <SegmentedControl
            label="Tag action"
            segments={OPERATIONS}
            selectedValue={operation}
            onSelect={setOperation}
          />
        </View>
      )}
      {isAdding ? (
        <View className="gap-1.5">
          <TagField control={control} />
          <TagSuggestions
            excludedTags={[inputText]}
            searchText={inputText}
            actionLabel="Use tag"
            onSelect={displayName =>
              setValue('displayName', displayName, {shouldValidate: true})
            }
          />
        </View>
      ) : (
        <TagChoices
          tags={tags}
          markerCount={markers.length}
          selectedTagName={tagToRemove?.name}
          onSelect={setTagToRemove}
        />
      )}
    </SubmitSheet>
  );
}
