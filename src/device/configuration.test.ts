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

it.each([
  {setting: undefined, expected: ''},
  {setting: 'https://api.example.com', expected: 'https://api.example.com'},
  {setting: 'https://api.example.com/', expected: 'https://api.example.com'},
])('sets apiBaseUrl to "$expected" for $setting', ({setting, expected}) => {
  Config.API_BASE_URL = setting;

  expect(readConfiguration().apiBaseUrl).toBe(expected);
});

it("defaults an empty metadata URL to Google's endpoint", () => {
  Config.STREET_VIEW_METADATA_URL = '';

  expect(readConfiguration().streetView.metadataUrl).toBe(
    'https://maps.googleapis.com/maps/api/streetview/metadata',
  );
});
