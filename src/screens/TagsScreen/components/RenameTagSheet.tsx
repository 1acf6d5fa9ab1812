import {zodResolver} from '@hookform/resolvers/zod';
import Merge from 'lucide-react-native/icons/merge';
import {useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {useTags} from '@/hooks/markers';
import {useRenameTag} from '@/hooks/tags';
import {useShowToast} from '@/hooks/useShowToast';
import {SubmitSheet} from '@/modals/SubmitSheet';
import {TagField} from '@/modals/TagField';
import {TagSuggestions} from '@/modals/TagSuggestions';
import {formatCount} from '@/models/formatting';
import {type Tag, getTagName} from '@/models/tag';
import {type TagFormValues, tagFormSchema, tagSchema} from '@/models/tagForm';

interface RenameTagSheetProps {
  tag: Tag;
  onClose: () => void;
}

export function RenameTagSheet({tag, onClose}: RenameTagSheetProps) {
  const {data: tags = []} = useTags();
  const renameTag = useRenameTag();
  const showToast = useShowToast();
  const {
    control,
    handleSubmit,
    setValue,
    formState: {isDirty},
  } = useForm({
    defaultValues: {displayName: tag.displayName},
    resolver: zodResolver(tagFormSchema),
  });
  const inputText = useWatch({control, name: 'displayName'});
  const inputTagName = getTagName(tagSchema.safeParse(inputText).data ?? '');
  const mergeTarget = tags.find(
    ({name}) => name === inputTagName && name !== tag.name,
  );

  async function saveTag({displayName}: TagFormValues) {
    await renameTag.mutateAsync({tagName: tag.name, displayName});
    showToast(mergeTarget ? 'Tags merged' : 'Tag renamed');
    onClose();
  }

  return (
    <SubmitSheet
      title={`Rename “${tag.displayName}”`}
      submitLabel={mergeTarget ? 'Merge tags' : 'Rename'}
      hasUnsavedInput={isDirty}
      onSubmit={handleSubmit(saveTag)}
      onClose={onClose}>
      <View className="gap-1.5">
        <TagField control={control} />
        <TagSuggestions
          excludedTags={[tag.displayName, inputText]}
          searchText={isDirty ? inputText : ''}
          actionLabel="Merge with"
          glyph={Merge}
          onSelect={displayName =>
            setValue('displayName', displayName, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      </View>
      {mergeTarget ? (
        <Banner
          tone="warning"
          glyph={Merge}
          message={`“${mergeTarget.displayName}” is already on ${formatCount(mergeTarget.useCount, 'marker')}. The two tags will become one, and can’t be separated again.`}
        />
      ) : (
        <AppText variant="footnote" color="textSecondary">
          This changes {formatCount(tag.useCount, 'marker')}. To merge this tag
          into another, use that tag’s name.
        </AppText>
      )}
    </SubmitSheet>
  );
}
