import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {formatCount} from '@/models/formatting';
import {MAX_IMAGES_PER_MARKER} from '@/models/limits';

import {AddImageTile} from '../components/AddImageTile';
import {ImageGridTile} from '../components/ImageGridTile';
import {ImportErrorBanner} from '../components/ImportErrorBanner';
import type {OverlayName} from '../hooks/useEditorOverlay';
import {useFormImages} from '../hooks/useFormImages';
import type {ImageImports} from '../hooks/useImageImports';
import {createImageGridItems} from '../imageGridItems';

const MAX_VISIBLE_ITEMS = 8;

interface ImagesSectionProps {
  imports: ImageImports;
  onOpenOverlay: (name: OverlayName) => void;
}

export function ImagesSection({imports, onOpenOverlay}: ImagesSectionProps) {
  const {images, removeImage} = useFormImages();
  const items = createImageGridItems(images, imports.pendingCount);
  const isAtLimit = items.length >= MAX_IMAGES_PER_MARKER;

  return (
    <View className="-mt-2">
      <View className="min-h-11 flex-row items-center">
        <AppText variant="label" color="textSecondary" className="flex-1">
          Photos · {images.length} of {MAX_IMAGES_PER_MARKER}
        </AppText>
        {images.length > 1 && (
          <Button
            variant="text"
            size="compact"
            label="Reorder"
            accessibilityLabel="Reorder photos"
            onPress={() => onOpenOverlay('imageOrder')}
            className="-mr-2"
          />
        )}
      </View>
      <View className="gap-2">
        <ImportErrorBanner imports={imports} />
        <View className="-m-1 flex-row flex-wrap">
          <View className="w-[33.33%] p-1">
            <AddImageTile
              isBusy={imports.isPicking}
              isDisabled={isAtLimit}
              onPress={() => onOpenOverlay('imageSource')}
            />
          </View>
          {items.slice(0, MAX_VISIBLE_ITEMS).map(({key, image}, index) => (
            <View key={key} className="w-[33.33%] p-1">
              <ImageGridTile
                image={image}
                index={index}
                onRemove={removeImage}
              />
            </View>
          ))}
        </View>
        {items.length > MAX_VISIBLE_ITEMS && (
          <Button
            variant="secondary"
            size="bar"
            label={`Show all ${items.length} photos`}
            onPress={() => onOpenOverlay('allImages')}
          />
        )}
        {imports.pendingCount > 0 && (
          <AppText variant="caption" color="textTertiary">
            Adding {formatCount(imports.pendingCount, 'photo')}…
          </AppText>
        )}
        {isAtLimit && (
          <AppText variant="caption" color="textTertiary">
            This marker has {MAX_IMAGES_PER_MARKER} photos, the most it can
            hold. Remove one to add another.
          </AppText>
        )}
      </View>
    </View>
  );
}
