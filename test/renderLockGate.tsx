import {QueryClientProvider} from '@tanstack/react-query';
import {render, screen} from '@testing-library/react-native';
import {Provider as AtomProvider} from 'jotai';
import type {PropsWithChildren} from 'react';
import {Text} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {DatabaseProvider} from '@/hooks/DatabaseProvider';
import {createQueryClient} from '@/hooks/createQueryClient';
import {LockGate} from '@/screens/LockScreen';
import {ServicesContext} from '@/services/ServicesContext';

import type {FakeServices} from './fakes/createFakeServices';

/** Renders the text "Content" beneath the lock. `screen.rerender` replaces it. */
export async function renderLockGate(services: FakeServices) {
  const queryClient = createQueryClient();
  function Wrapper({children}: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <QueryClientProvider client={queryClient}>
            <AtomProvider>
              <DatabaseProvider>
                <LockGate>{children}</LockGate>
              </DatabaseProvider>
            </AtomProvider>
          </QueryClientProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    );
  }
  await render(<Text>Content</Text>, {wrapper: Wrapper});
}

export function queryMountedContent() {
  return screen.queryByText('Content', {includeHiddenElements: true});
}
