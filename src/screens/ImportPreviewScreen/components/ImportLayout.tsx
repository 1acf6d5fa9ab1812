import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {BottomBar} from '@/components/BottomBar';
import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';

interface ImportLayoutProps {
  actions?: ReactNode;
  overlay?: ReactNode;
  children: ReactNode;
}

export function ImportLayout({actions, overlay, children}: ImportLayoutProps) {
  const navigation = useNavigation();

  return (
    <Screen overlay={overlay}>
      <TopBar
        dismissKind="close"
        title="Import markers"
        onDismiss={navigation.goBack}
      />
      {children}
      {actions && <BottomBar>{actions}</BottomBar>}
    </Screen>
  );
}
