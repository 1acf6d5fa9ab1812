import clsx from 'clsx';
import type {ReactNode} from 'react';
import {Keyboard, View} from 'react-native';

import {IsCoveredContext} from '@/components/IsCoveredContext';
import {ServicesContext} from '@/services/ServicesContext';

import {useLockAwareServices} from '../hooks/useLockAwareServices';

interface ProtectedContentProps {
  isCovered: boolean;
  children: ReactNode;
}

export function ProtectedContent({isCovered, children}: ProtectedContentProps) {
  const services = useLockAwareServices();

  return (
    <View
      // A flattened view would reparent the native screens whenever isCovered changes.
      collapsable={false}
      aria-hidden={isCovered}
      // Code and hardware keyboards can reach controls that touches cannot.
      onFocus={isCovered ? () => Keyboard.dismiss() : undefined}
      onClickCapture={isCovered ? event => event.stopPropagation() : undefined}
      className={clsx('flex-1', isCovered && 'pointer-events-none invisible')}>
      <ServicesContext value={services}>
        <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
      </ServicesContext>
    </View>
  );
}
