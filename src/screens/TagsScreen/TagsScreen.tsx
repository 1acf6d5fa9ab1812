import {useState} from 'react';
import {Keyboard} from 'react-native';

import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import type {Tag} from '@/models/tag';
import type {RouteProps} from '@/routes/routes';

import {RenameTagSheet} from './components/RenameTagSheet';
import {TagsSection} from './sections/TagsSection';

export function TagsScreen({navigation}: RouteProps<'Tags'>) {
  const [selectedTag, setSelectedTag] = useState<Tag | null>(null);

  function selectTag(tag: Tag) {
    Keyboard.dismiss();
    setSelectedTag(tag);
  }

  return (
    <Screen
      overlay={
        selectedTag && (
          <RenameTagSheet
            tag={selectedTag}
            onClose={() => setSelectedTag(null)}
          />
        )
      }>
      <TopBar dismissKind="back" title="Tags" onDismiss={navigation.goBack} />
      <TagsSection onSelect={selectTag} />
    </Screen>
  );
}
