import {URL} from 'react-native-url-polyfill';

import {MAX_TITLE_LENGTH} from '../limits';
import {normalizeSingleLineText, truncateText} from '../text';
import type {CoordinateInput} from './coordinateInput';
import {MAP_PROVIDERS} from './mapProviders';

const MAX_LINK_LENGTH = 4000;
const WEB_PREFIX = /^(https?:\/\/)?(www\.)?/i;
const APP_SCHEME = /^[a-z]+:/i;
const SHORT_LINK =
  /^(maps\.app\.goo\.gl|goo\.gl\/maps|g\.co\/kgs|g\.page|share\.google|maps\.apple(\.com)?\/p)\//i;
const GOOGLE_ID_PREFIX = 'place_id:';

export function parseMapLink(text: string): CoordinateInput {
  const link = text.replace(WEB_PREFIX, '').replaceAll('&amp;', '&');
  if (SHORT_LINK.test(link)) {
    return {kind: 'shortLink'};
  }
  const provider = MAP_PROVIDERS.find(({pattern}) => pattern.test(link));
  if (provider === undefined || link.length > MAX_LINK_LENGTH) {
    return {kind: 'notPosition'};
  }
  const url = URL.parse(APP_SCHEME.test(link) ? link : `https://${link}`);
  const targets = url === null ? [] : provider.readTargets(url);
  const coordinate = targets.find(target => target.coordinate)?.coordinate;
  if (!coordinate) {
    return {kind: 'linkWithoutPosition'};
  }
  const title = targets
    .map(target => normalizeSingleLineText(target.title ?? ''))
    .find(value => value !== '' && !value.startsWith(GOOGLE_ID_PREFIX));
  return {
    kind: 'position',
    coordinate,
    title: title === undefined ? null : truncateText(title, MAX_TITLE_LENGTH),
  };
}
