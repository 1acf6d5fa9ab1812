import {fireEvent, screen} from '@testing-library/react-native';
import {View} from 'react-native';

import type {PanoramaProps} from '@/services/Panorama';

export function FakePanorama(props: PanoramaProps) {
  return <View accessibilityLabel="Panorama" {...props} />;
}

export async function failPanoramaLoad(): Promise<void> {
  await fireEvent(await screen.findByLabelText('Panorama'), 'loadError');
}
