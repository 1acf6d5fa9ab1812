import {DevSettings, Platform} from 'react-native';

import {createDeviceServices} from '@/device/createDeviceServices';
import type {BillingService} from '@/services/BillingService';
import type {Services} from '@/services/Services';

import {BILLING_OUTCOMES, createInMemoryBilling} from '../FakeBilling';
import {FakePanorama} from '../FakePanorama';
import {DEV_SERVER_PORT, createDevStreetViewConfiguration} from '../devServer';

// The Android emulator reaches its host at 10.0.2.2.
const DEV_SERVER_HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

/** The phone's services, with FakeBilling, and the dev server for whatever `.env` leaves unset. */
export function createDebugServices(): Services {
  const services = {...createDeviceServices(), billing: createDevMenuBilling()};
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

function createDevMenuBilling(): BillingService {
  const billing = createInMemoryBilling();
  for (const outcome of BILLING_OUTCOMES) {
    DevSettings.addMenuItem(`Purchase outcome: ${outcome}`, () => {
      billing.billingOutcome = outcome;
    });
  }
  return billing;
}
