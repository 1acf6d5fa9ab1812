import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';

import {AppText} from '@/components/AppText';
import {useServices} from '@/services/ServicesContext';

import {useSettingsOverlay} from '../SettingsOverlayContext';
import {CreditsSheet} from '../components/CreditsSheet';
import {SettingsButton} from '../components/SettingsButton';
import {SettingsGroup} from '../components/SettingsGroup';
import {SettingsRow} from '../components/SettingsRow';

export function AboutSection() {
  const {appVersion} = useServices().configuration;
  const {showOverlay, closeOverlay} = useSettingsOverlay();

  return (
    <SettingsGroup label="About">
      <SettingsRow glyph={Info} title="Version">
        <AppText color="textTertiary">{appVersion}</AppText>
      </SettingsRow>
      <SettingsButton
        glyph={BookOpen}
        title="Credits"
        onPress={() => showOverlay(<CreditsSheet onClose={closeOverlay} />)}
      />
    </SettingsGroup>
  );
}
