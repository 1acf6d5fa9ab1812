import {FlashList} from '@shopify/flash-list';
import Tags from 'lucide-react-native/icons/tags';
import {useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/AppText';
import {ErrorPanel} from '@/components/ErrorPanel';
import {IconDisc} from '@/components/IconDisc';
import {ListRowsSkeleton} from '@/components/ListRowsSkeleton';
import {NoMatchPanel} from '@/components/NoMatchPanel';
import {SearchField} from '@/components/SearchField';
import {StatusPanel} from '@/components/StatusPanel';
import {useTags} from '@/hooks/markers';
import {useMatchingTags} from '@/hooks/useMatchingTags';
import {formatCount} from '@/models/formatting';
import type {Tag} from '@/models/tag';

import {TagUsageRow} from '../components/TagUsageRow';

interface TagsSectionProps {
  onSelect: (tag: Tag) => void;
}

export function TagsSection({onSelect}: TagsSectionProps) {
  const insets = useSafeAreaInsets();
  const {data: tags, isPending, isError, refetch} = useTags();
  const [searchText, setSearchText] = useState('');
  const matchingTags = useMatchingTags(searchText);

  if (isPending) {
    return <ListRowsSkeleton />;
  }
  if (isError) {
    return <ErrorPanel title="Couldn’t load your tags" onRetry={refetch} />;
  }
  if (tags.length === 0) {
    return (
      <StatusPanel
        illustration={<IconDisc glyph={Tags} />}
        title="No tags yet"
        message="Add tags when you edit a marker. You can rename and merge them here."
      />
    );
  }
  return (
    <>
      <SearchField
        label="Search tags"
        value={searchText}
        onChangeText={setSearchText}
        className="mx-5 my-1 bg-fill"
      />
      {matchingTags.length === 0 ? (
        <NoMatchPanel
          title={`No tags match “${searchText.trim()}”`}
          message="Check the spelling, or try part of the name."
          onClearSearch={() => setSearchText('')}
        />
      ) : (
        <FlashList
          data={matchingTags}
          keyExtractor={tag => tag.name}
          renderItem={({item: tag}) => (
            <TagUsageRow tag={tag} onPress={() => onSelect(tag)} />
          )}
          ListHeaderComponent={
            <AppText
              variant="caption"
              color="textSecondary"
              className="px-5 pb-1 pt-3">
              {formatCount(matchingTags.length, 'tag')} · Tap one to rename or
              merge it
            </AppText>
          }
          contentContainerStyle={{paddingBottom: insets.bottom + 16}}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      )}
    </>
  );
}
