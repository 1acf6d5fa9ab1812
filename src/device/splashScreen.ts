import BootSplash from 'react-native-bootsplash';

import type {SplashScreenService} from '@/services/SplashScreenService';

export function createSplashScreenService(): SplashScreenService {
  return {hideSplashScreen: () => BootSplash.hide({fade: true})};
}
