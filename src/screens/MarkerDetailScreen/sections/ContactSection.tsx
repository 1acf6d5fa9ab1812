import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import {View} from 'react-native';

import {useCopyCoordinate} from '@/hooks/useCopyCoordinate';
import {useOpenUrl} from '@/hooks/useOpenUrl';
import {formatCoordinate} from '@/models/coordinate';
import type {Marker} from '@/models/marker';
import {getPhoneUrl} from '@/models/phone';
import {getWebsiteUrl} from '@/models/website';

import {ContactRow} from '../components/ContactRow';

interface ContactSectionProps {
  marker: Marker;
}

export function ContactSection({marker}: ContactSectionProps) {
  const openUrl = useOpenUrl();
  const copyCoordinate = useCopyCoordinate();
  const {phone, website} = marker;

  return (
    <View className="border-t-[6px] border-backgroundSecondary">
      {phone !== null && (
        <ContactRow
          kind="link"
          glyph={Phone}
          actionLabel="Call"
          text={phone}
          onPress={() => openUrl(getPhoneUrl(phone), 'dialler')}
        />
      )}
      {website !== null && (
        <ContactRow
          kind="link"
          glyph={Globe}
          actionLabel="Open"
          text={website}
          onPress={() => openUrl(getWebsiteUrl(website), 'browser')}
        />
      )}
      <ContactRow
        kind="copy"
        glyph={MapPin}
        actionLabel="Copy coordinates"
        text={formatCoordinate(marker)}
        onPress={() => copyCoordinate(marker)}
      />
    </View>
  );
}
