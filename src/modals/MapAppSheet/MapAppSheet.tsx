import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {OptionRow} from '@/components/OptionRow';
import {Sheet} from '@/components/Sheet';
import {useCopyCoordinate} from '@/hooks/useCopyCoordinate';
import {useOpenUrl} from '@/hooks/useOpenUrl';
import {
  type MapAppLink,
  type TitledCoordinate,
  createWebMapUrl,
} from '@/models/mapAppLinks';

export interface MapAppSheetProps {
  target: TitledCoordinate;
  /** One for each installed map app. */
  links: MapAppLink[];
  onClose: () => void;
}

export function MapAppSheet({target, links, onClose}: MapAppSheetProps) {
  const openUrl = useOpenUrl();
  const copyCoordinate = useCopyCoordinate();

  const appOptions = links.map(({appName, url}) => ({
    glyph: MapIcon,
    label: appName,
    run: () => openUrl(url, 'map app'),
  }));
  const browserOption = {
    glyph: Globe,
    label: 'Open in browser',
    run: () => openUrl(createWebMapUrl(target), 'browser'),
  };
  const copyOption = {
    glyph: Copy,
    label: 'Copy coordinates',
    run: () => copyCoordinate(target),
  };
  const options =
    links.length > 0
      ? [...appOptions, copyOption]
      : [browserOption, copyOption];

  return (
    <Sheet title="Open in…" onDismiss={onClose}>
      {links.length === 0 && (
        <AppText color="textSecondary">
          There’s no map app on this phone.
        </AppText>
      )}
      <View className="gap-2">
        {options.map(({glyph, label, run}) => (
          <OptionRow
            key={label}
            glyph={glyph}
            label={label}
            onPress={() => {
              onClose();
              run();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
