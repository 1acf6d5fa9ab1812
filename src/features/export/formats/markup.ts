import {escapeUTF8} from 'entities/escape';

type Attributes = Record<string, string>;

/** Characters that XML 1.0 cannot represent, even as a character reference. */
const FORBIDDEN_CHARACTERS = /(?![\t\n\r])[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

export function formatXmlDocument(rootElement: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n${rootElement}\n`;
}

/** `children` are markup. Empty strings among them are omitted. */
export function formatElement(
  name: string,
  children: readonly string[],
  attributes: Attributes = {},
): string {
  const content = children.filter(child => child !== '').join('\n');
  const tag = name + formatAttributes(attributes);
  return content === '' ? `<${tag}/>` : `<${tag}>\n${content}\n</${name}>`;
}

/** Escapes `text`. Returns '' if it is empty or null. */
export function formatTextElement(
  name: string,
  text: string | null,
  attributes: Attributes = {},
): string {
  return text
    ? `<${name}${formatAttributes(attributes)}>${escapeText(text)}</${name}>`
    : '';
}

/** Escapes `text` for the content or a quoted attribute of an XML or HTML element. */
export function escapeText(text: string): string {
  return escapeUTF8(text.replace(FORBIDDEN_CHARACTERS, '\ufffd'));
}

function formatAttributes(attributes: Attributes): string {
  return Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${escapeText(value)}"`)
    .join('');
}
