import clsx from 'clsx';
import ImageOff from 'lucide-react-native/icons/image-off';
import {Image, StyleSheet, View} from 'react-native';

import {AppText} from './AppText';
import {Icon} from './Icon';

export type ImageSource =
  | {status: 'loading'}
  | {status: 'ready'; uri: string}
  | {status: 'unavailable'};

interface ImageTileProps {
  source: ImageSource;
  /** Omits the text of the unavailable state, which a small tile cannot fit. */
  isCompact?: boolean;
  /** The tile's size. */
  className: string;
}

export function ImageTile({
  source,
  isCompact = false,
  className,
}: ImageTileProps) {
  return (
    <View
      className={clsx(
        'items-center justify-center gap-1 overflow-hidden rounded-lg bg-fill',
        className,
      )}>
      {source.status === 'ready' && (
        <Image
          accessibilityIgnoresInvertColors
          source={{uri: source.uri}}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {source.status === 'unavailable' && (
        <Icon glyph={ImageOff} color="textTertiary" />
      )}
      {source.status === 'unavailable' && !isCompact && (
        <AppText
          variant="caption"
          color="textTertiary"
          className="px-2 text-center">
          Photo unavailable
        </AppText>
      )}
    </View>
  );
}
