import {useEffect} from 'react';
import {View} from 'react-native';

import {useServices} from '@/services/ServicesContext';

import {ErrorPanel} from './ErrorPanel';

interface AppFailureProps {
  onRetry: () => void;
}

/** Replaces the whole app after a render error, or when the database cannot open. */
export function AppFailure({onRetry}: AppFailureProps) {
  const {splashScreen} = useServices();

  useEffect(() => {
    splashScreen.hideSplashScreen();
  }, [splashScreen]);

  return (
    <View className="flex-1 bg-background">
      <ErrorPanel title="Something went wrong" onRetry={onRetry} />
    </View>
  );
}
