import {decodeHTMLStrict} from 'entities/decode';

export interface HtmlContent {
  text: string;
  imageReferences: string[];
}

/** Tells HTML from plain text with angle brackets, such as "<ana@example.org>". */
const COMMON_TAG =
  /<\/?(a|b|br|div|em|font|h[1-6r]|html|i|img|li|p|pre|script|span|strong|style|table|u)(\s[^<>]*)?\/?>/i;
const INVISIBLE_CONTENT =
  /<!--[^]*?(?:-->|$)|<(script|style|title)\b[^]*?(?:<\/\1>|$)|<[!?][^<>]*>/gi;
/** A tag with its name and attributes, or a run of text. */
const TOKENS = /<(\/?[a-z][\w:-]*)(\s[^<>]*)?\/?>|[^<]+|</gi;
const BLOCK_TAG =
  /^\/?(p|div|h[1-6r]|ul|ol|li|dl|dt|dd|table|tr|blockquote|pre|center|section)$/;
const LAYOUT_TAG = /<(br|p|div|li|tr)\b/i;
const TAGS_AND_LINE_BREAKS = /<\/?[a-z][^<>]*>|\n/gi;
const URL_ATTRIBUTE = /\s(?:href|src)\s*=\s*(?:"([^"]*)"|'([^']*)'|(\S+))/i;

/** Converts a description, which is HTML or plain text, to plain text. Links keep their URL. */
export function parseDescription(description: string): HtmlContent {
  return description.includes('<') && COMMON_TAG.test(description)
    ? parseHtml(preserveLineBreaks(description.replace(INVISIBLE_CONTENT, '')))
    : {text: decodeHTMLStrict(description), imageReferences: []};
}

/** Without layout tags, `html` is typed text with a link or emphasis, whose lines count. */
function preserveLineBreaks(html: string): string {
  return LAYOUT_TAG.test(html)
    ? html
    : html.replace(TAGS_AND_LINE_BREAKS, token =>
        token === '\n' ? '<br>' : token,
      );
}

function parseHtml(html: string): HtmlContent {
  const imageReferences: string[] = [];
  const lines: string[] = [];
  let line = '';
  let link = {url: '', text: ''};

  for (const [token, tagName, attributes = ''] of html.matchAll(TOKENS)) {
    const tag = tagName?.toLowerCase();
    if (tag === undefined) {
      const text = decodeHTMLStrict(token);
      line += text;
      link.text += text;
    } else if (tag === 'img') {
      imageReferences.push(getUrlAttribute(attributes));
    } else if (tag === 'a' || tag === 'iframe') {
      link = {url: getUrlAttribute(attributes), text: ''};
    } else if (tag === '/a' || tag === '/iframe') {
      line += formatLinkSuffix(link.url, link.text.trim());
      link = {url: '', text: ''};
    } else if (tag === '/td' || tag === '/th') {
      line += ' ';
    } else if (tag === 'br' || BLOCK_TAG.test(tag)) {
      if (tag === 'br' || line.trim() !== '') {
        lines.push(line);
      }
      line = '';
    }
  }
  lines.push(line);

  return {
    text: lines.map(collapseWhitespace).join('\n').trim(),
    imageReferences: imageReferences.filter(reference => reference !== ''),
  };
}

function getUrlAttribute(attributes: string): string {
  const [, doubleQuoted, singleQuoted, unquoted = ''] =
    URL_ATTRIBUTE.exec(attributes) ?? [];
  return decodeHTMLStrict(doubleQuoted ?? singleQuoted ?? unquoted).trim();
}

/** Returns '' for a relative `url`, and for one that `linkText` already shows. */
function formatLinkSuffix(url: string, linkText: string): string {
  const address = /^(?:https?:\/\/|mailto:|tel:)(.+?)\/?$/i.exec(url)?.[1];
  return address === undefined || linkText.includes(address) ? '' : ` (${url})`;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}
