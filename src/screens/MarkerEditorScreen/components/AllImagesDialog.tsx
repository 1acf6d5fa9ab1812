import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {BottomBar} from '@/components/BottomBar';
import {Button} from '@/components/Button';
import {MAX_IMAGES_PER_MARKER} from '@/models/limits';

import {useFormImages} from '../hooks/useFormImages';
import {createImageGridItems} from '../imageGridItems';
import {FullScreenDialog} from './FullScreenDialog';
import {ImageGridTile} from './ImageGridTile';

interface AllImagesDialogProps {
  pendingCount: number;
  onClose: () => void;
}

export function AllImagesDialog({pendingCount, onClose}: AllImagesDialogProps) {
  const {images, removeImage} = useFormImages();

  return (
    <FullScreenDialog
      title={`Photos · ${images.length} of ${MAX_IMAGES_PER_MARKER}`}
      onDismiss={onClose}>
      <FlashList
        data={createImageGridItems(images, pendingCount)}
        numColumns={3}
        keyExtractor={item => item.key}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
        renderItem={({item, index}) => (
          <View className="p-1">
            <ImageGridTile
              image={item.image}
              index={index}
              onRemove={removeImage}
            />
          </View>
        )}
        ListEmptyComponent={
          <AppText color="textSecondary" className="py-8 text-center">
            No photos left. Go back to add some.
          </AppText>
        }
      />
      <BottomBar>
        <Button label="Done" onPress={onClose} />
      </BottomBar>
    </FullScreenDialog>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: 16, paddingBottom: 16},
});
