import {View} from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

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

  return (
    <FullScreenDialog title="Reorder photos" onDismiss={onClose}>
      <AppText variant="footnote" color="textSecondary" className="px-5 pb-2">
        Hold and drag a photo. The first one is the cover.
      </AppText>
      <View className="flex-1">
        <ReorderableList
          data={images}
          keyExtractor={image => image.relativePath}
          onReorder={({from, to}) => moveImage(from, to)}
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
