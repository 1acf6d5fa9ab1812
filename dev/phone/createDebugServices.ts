import {Platform} from 'react-native';

import {createDeviceServices} from '@/device/createDeviceServices';
import type {Services} from '@/services/Services';

import {FakePanorama} from '../FakePanorama';
import {DEV_SERVER_PORT, createDevStreetViewConfiguration} from '../devServer';

// The Android emulator reaches its host at 10.0.2.2.
const DEV_SERVER_HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

/** The phone's services, with the dev server for whatever `.env` leaves unset. */
export function createDebugServices(): Services {
  const services = createDeviceServices();
  const {configuration} = services;
  configuration.apiBaseUrl ||= `http://${DEV_SERVER_HOST}:${DEV_SERVER_PORT}`;
  if (configuration.streetView.metadataKey === '') {
    configuration.streetView = createDevStreetViewConfiguration(
      configuration.apiBaseUrl,
    );
    services.Panorama = FakePanorama;
  }
  return services;
}
