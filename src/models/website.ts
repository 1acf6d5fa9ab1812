// The trailing slash selects the npm package over Node's module of the same name.
import {toASCII} from 'punycode/';
import {URL} from 'react-native-url-polyfill';
import {z} from 'zod';

import {checkMaxLength} from './fieldRules';
import {MAX_WEBSITE_LENGTH} from './limits';
import {normalizeSingleLineText, removeInvisibleCharacters} from './text';

const HTTP_SCHEME = /^https?:\/\//i;
/** For example "https://ftp://example.org", which parses with the host "ftp". */
const REPEATED_SCHEME = /^https?:\/\/[^/]*:\//i;
const DOMAIN_NAME = /^[\w-]{1,63}(\.[\w-]{1,63})*\.?$/;
const IPV4_ADDRESS = /^[\d.]+$/;
const MAX_HOSTNAME_LENGTH = 253;

/** An optional http(s) URL, kept as typed plus its scheme. Blank input becomes null. */
export const websiteSchema = z
  .string()
  .overwrite(text => normalizeSingleLineText(removeInvisibleCharacters(text)))
  .refine(
    text => text === '' || isValidWebsite(text),
    'Enter a web address like example.org.',
  )
  .overwrite(text => (text === '' ? '' : addMissingScheme(text)))
  .check(checkMaxLength('Web addresses', MAX_WEBSITE_LENGTH))
  .transform(website => (website === '' ? null : website));

/**
 * Returns the ASCII form of a stored website, which every platform can open.
 * A restored website can predate the current rules, and then opens as stored.
 */
export function getWebsiteUrl(website: string): string {
  return parseWebsite(website)?.href ?? addMissingScheme(website);
}

function addMissingScheme(text: string): string {
  return HTTP_SCHEME.test(text) ? text : `https://${text.replace(/^\/\//, '')}`;
}

function isValidWebsite(text: string): boolean {
  const url = parseWebsite(text);
  // A single word is a host only after a scheme, as in "http://intranet".
  return url !== null && (HTTP_SCHEME.test(text) || /\../.test(url.hostname));
}

function parseWebsite(text: string): URL | null {
  const website = addMissingScheme(text);
  const url = REPEATED_SCHEME.test(website) ? null : URL.parse(website);
  // "mailto:name@example.org" and "name@example.org" parse as URLs with credentials.
  if (url === null || url.username !== '' || url.password !== '') {
    return null;
  }
  const isIpv6Address = url.hostname.startsWith('[');
  if (isIpv6Address) {
    return url;
  }
  if (IPV4_ADDRESS.test(url.hostname)) {
    // The parser expands any number, such as "3.14", to an address.
    return website.includes(url.hostname) ? url : null;
  }
  const hostname = encodeDomainName(url.hostname);
  if (hostname === null) {
    return null;
  }
  url.hostname = hostname;
  // The setter ignores a value that does not parse.
  return url.hostname === hostname ? url : null;
}

/** The URL polyfill neither encodes nor validates domain names. */
function encodeDomainName(hostname: string): string | null {
  if (hostname.length > MAX_HOSTNAME_LENGTH) {
    return null;
  }
  const asciiHostname = toASCII(hostname.normalize('NFKC').toLowerCase());
  return DOMAIN_NAME.test(asciiHostname) ? asciiHostname : null;
}
