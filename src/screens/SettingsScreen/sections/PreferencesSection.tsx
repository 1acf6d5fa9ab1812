import Ruler from 'lucide-react-native/icons/ruler';

import {SegmentedControl} from '@/components/SegmentedControl';
import {usePreferences, useUpdatePreferences} from '@/hooks/preferences';
import {useShowToast} from '@/hooks/useShowToast';

import {SettingsGroup} from '../components/SettingsGroup';
import {SettingsRow} from '../components/SettingsRow';

const UNIT_SEGMENTS = [
  {value: 'km', label: 'km', accessibilityLabel: 'Kilometres'},
  {value: 'mi', label: 'mi', accessibilityLabel: 'Miles'},
] as const;

export function PreferencesSection() {
  const {data: preferences} = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const showToast = useShowToast();

  return (
    <SettingsGroup label="Preferences">
      <SettingsRow glyph={Ruler} title="Units">
        <SegmentedControl
          label="Units"
          segments={UNIT_SEGMENTS}
          selectedValue={preferences?.units}
          onSelect={units =>
            updatePreferences.mutate(
              {units},
              {
                onError: () =>
                  showToast('Couldn’t change the units. Try again.'),
              },
            )
          }
        />
      </SettingsRow>
    </SettingsGroup>
  );
}
