import '@/theme/global.css';

import {QueryClientProvider} from '@tanstack/react-query';
import {Provider as AtomProvider} from 'jotai';
import {useState} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';

import {AppFailure} from '@/components/AppFailure';
import {ThemedStatusBar} from '@/components/ThemedStatusBar';
import {ToastHost} from '@/components/ToastHost';
import {DatabaseProvider} from '@/hooks/DatabaseProvider';
import {createQueryClient} from '@/hooks/createQueryClient';
import {Navigator} from '@/navigation/Navigator';
import {LockGate} from '@/screens/LockScreen';
import type {Services} from '@/services/Services';
import {ServicesContext} from '@/services/ServicesContext';

interface AppProps {
  services: Services;
}

export function App({services}: AppProps) {
  const [queryClient] = useState(createQueryClient);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <services.SafeAreaProvider>
          <KeyboardProvider>
            <ThemedStatusBar />
            <ErrorBoundary FallbackComponent={RenderErrorFallback}>
              <QueryClientProvider client={queryClient}>
                <AtomProvider>
                  <DatabaseProvider>
                    <LockGate>
                      <Navigator />
                      <ToastHost />
                    </LockGate>
                  </DatabaseProvider>
                </AtomProvider>
              </QueryClientProvider>
            </ErrorBoundary>
          </KeyboardProvider>
        </services.SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function RenderErrorFallback({resetErrorBoundary}: FallbackProps) {
  return <AppFailure onRetry={resetErrorBoundary} />;
}
