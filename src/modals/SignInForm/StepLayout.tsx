import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {BottomBar} from '@/components/BottomBar';

import {getSignInErrorMessage} from './messages';

interface StepLayoutProps {
  title: string;
  /** A failure that belongs to no field. */
  error: Error | null;
  action: ReactNode;
  children: ReactNode;
}

export function StepLayout({title, error, action, children}: StepLayoutProps) {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-5 px-5 py-5">
        <AppText role="heading" variant="display" className="-mb-3">
          {title}
        </AppText>
        {children}
      </ScrollView>
      <BottomBar>
        {error && (
          <Banner tone="error" message={getSignInErrorMessage(error)} />
        )}
        {action}
      </BottomBar>
    </>
  );
}
