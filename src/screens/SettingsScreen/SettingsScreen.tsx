import {type ReactNode, useState} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import type {RouteProps} from '@/routes/routes';

import {SettingsOverlayContext} from './SettingsOverlayContext';
import {AboutSection} from './sections/AboutSection';
import {AccountSection} from './sections/AccountSection';
import {BackupFileSection} from './sections/BackupFileSection';
import {CloudBackupSection} from './sections/CloudBackupSection';
import {DataSection} from './sections/DataSection';
import {PreferencesSection} from './sections/PreferencesSection';
import {ProfileSection} from './sections/ProfileSection';
import {SecuritySection} from './sections/SecuritySection';
import {SubscriptionSection} from './sections/SubscriptionSection';

export function SettingsScreen({navigation}: RouteProps<'Settings'>) {
  const insets = useSafeAreaInsets();
  const [overlay, setOverlay] = useState<ReactNode>(null);

  return (
    <SettingsOverlayContext value={setOverlay}>
      <Screen overlay={overlay}>
        <TopBar
          dismissKind="back"
          title="Settings"
          onDismiss={navigation.goBack}
        />
        <ScrollView contentContainerStyle={{paddingBottom: insets.bottom}}>
          <ProfileSection />
          <SecuritySection />
          <BackupFileSection />
          <CloudBackupSection />
          <DataSection />
          <PreferencesSection />
          <SubscriptionSection />
          <AccountSection />
          <AboutSection />
        </ScrollView>
      </Screen>
    </SettingsOverlayContext>
  );
}
