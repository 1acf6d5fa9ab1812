import {useNavigation} from '@react-navigation/native';
import clsx from 'clsx';
import Binoculars from 'lucide-react-native/icons/binoculars';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Route from 'lucide-react-native/icons/route';
import {View, useWindowDimensions} from 'react-native';

import {BottomBar} from '@/components/BottomBar';
import {Button} from '@/components/Button';
import {useHasLargeText} from '@/components/useHasLargeText';

/** The narrowest window in which one row holds the three labels with glyphs, at font scale 1. */
const MIN_WIDTH_FOR_GLYPHS = 375;

interface ActionsSectionProps {
  markerId: string;
  onOpenInMapApp: () => void;
}

export function ActionsSection({
  markerId,
  onOpenInMapApp,
}: ActionsSectionProps) {
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const isStacked = useHasLargeText();
  const hasGlyphs = isStacked || width >= MIN_WIDTH_FOR_GLYPHS * fontScale;
  const size = isStacked ? 'bar' : 'compact';

  return (
    <BottomBar>
      <View
        className={clsx(
          'gap-2',
          !isStacked && 'min-h-12 flex-row flex-wrap content-stretch',
        )}>
        <Button
          size={size}
          glyph={hasGlyphs ? Route : undefined}
          label="Route"
          onPress={() => navigation.navigate('Route', {markerId})}
          className="grow"
        />
        <Button
          variant="secondary"
          size={size}
          glyph={hasGlyphs ? Binoculars : undefined}
          label="Street View"
          onPress={() => navigation.navigate('StreetView', {markerId})}
          className="grow"
        />
        <Button
          variant="secondary"
          size={size}
          glyph={hasGlyphs ? ExternalLink : undefined}
          label="Open in…"
          onPress={onOpenInMapApp}
          className="grow"
        />
      </View>
    </BottomBar>
  );
}
