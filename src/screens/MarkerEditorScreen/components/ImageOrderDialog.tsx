import {useState} from 'react';
import {View} from 'react-native';
import ReorderableList, {
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import {runOnUIAsync} from 'react-native-worklets';

import {AppText} from '@/components/AppText';
import {BottomBar} from '@/components/BottomBar';
import {Button} from '@/components/Button';

import {useFormImages} from '../hooks/useFormImages';
import {FullScreenDialog} from './FullScreenDialog';
import {ImageOrderRow} from './ImageOrderRow';

interface ImageOrderDialogProps {
  onClose: () => void;
}

export function ImageOrderDialog({onClose}: ImageOrderDialogProps) {
  const {images, moveImage} = useFormImages();
  const [dropCount, setDropCount] = useState(0);

  // The list resets its drag state on the UI runtime, and a row that mounts
  // earlier keeps a drag offset. New keys remount the rows after that reset.
  async function handleReorder({from, to}: ReorderableListReorderEvent) {
    await waitForUiRuntime();
    moveImage(from, to);
    setDropCount(count => count + 1);
  }

  return (
    <FullScreenDialog title="Reorder photos" onDismiss={onClose}>
      <AppText variant="footnote" color="textSecondary" className="px-5 pb-2">
        Hold and drag a photo. The first one is the cover.
      </AppText>
      <View className="flex-1">
        <ReorderableList
          data={images}
          keyExtractor={image => `${image.relativePath}:${dropCount}`}
          onReorder={handleReorder}
          renderItem={({item, index}) => (
            <ImageOrderRow
              image={item}
              index={index}
              imageCount={images.length}
              onMove={moveImage}
            />
          )}
        />
      </View>
      <BottomBar>
        <Button label="Done" onPress={onClose} />
      </BottomBar>
    </FullScreenDialog>
  );
}

function waitForUiRuntime(): Promise<void> {
  return runOnUIAsync(() => {
    'worklet';
  });
}
