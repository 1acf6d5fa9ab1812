import clsx from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import {Pressable} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {Spinner} from '@/components/Spinner';

interface AddImageTileProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function AddImageTile({isBusy, isDisabled, onPress}: AddImageTileProps) {
  const contentColor = isDisabled ? 'textTertiary' : 'accent';

  return (
    <Pressable
      role="button"
      aria-label="Add photos"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'aspect-square w-full items-center justify-center gap-1 rounded-lg px-1 active:opacity-70',
        isDisabled ? 'bg-fill' : 'bg-accentSoft',
      )}>
      {isBusy ? (
        <Spinner />
      ) : (
        <Icon glyph={Camera} size={24} color={contentColor} />
      )}
      <AppText
        variant="label"
        color={contentColor}
        maxFontSizeMultiplier={1.3}
        className="text-center">
        Add photos
      </AppText>
    </Pressable>
  );
}
