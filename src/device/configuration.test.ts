import {Platform} from 'react-native';
import {Config} from 'react-native-config';

import {readConfiguration} from './configuration';

jest.mock('react-native-config', () => ({Config: {}}));

it.each([
  {os: 'ios', iosKey: 'key', androidKey: '', expected: true},
  {os: 'ios', iosKey: '', androidKey: 'key', expected: false},
  {os: 'ios', iosKey: undefined, androidKey: undefined, expected: false},
  {os: 'android', iosKey: '', androidKey: 'key', expected: true},
  {os: 'android', iosKey: 'key', androidKey: '', expected: false},
] as const)(
  'sets hasMapsKey to $expected on $os for iosKey "$iosKey" and androidKey "$androidKey"',
  ({os, iosKey, androidKey, expected}) => {
    jest.replaceProperty(Platform, 'OS', os);
    Config.GOOGLE_MAPS_IOS_KEY = iosKey;
    Config.GOOGLE_MAPS_ANDROID_KEY = androidKey;

    expect(readConfiguration().hasMapsKey).toBe(expected);
  },
);
