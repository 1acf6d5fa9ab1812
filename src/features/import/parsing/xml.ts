import {
  DOMParser,
  type Document,
  Element,
  type Node,
  Text,
} from '@xmldom/xmldom';

/** Exporters and hand edits use these prefixes without declaring them, which xmldom rejects. */
const IMPLICIT_NAMESPACES = Object.fromEntries(
  ['atom', 'gpxx', 'gx', 'kml', 'mwm', 'osmand', 'xsi'].map(prefix => [
    prefix,
    `urn:undeclared:${prefix}`,
  ]),
);

/** Throws ParseError if the structure of `text` is broken. */
export function parseXml(text: string): Document {
  // xmldom recovers from errors such as a bare "&". Without a handler it also logs them.
  const parser = new DOMParser({onError: () => {}, xmlns: IMPLICIT_NAMESPACES});
  return parser.parseFromString(text.trim(), 'text/xml');
}

/** Returns the child elements named `localName`, in any namespace. */
export function findChildren(
  parent: Node | undefined,
  localName: string,
): Element[] {
  const children: Element[] = [];
  for (let node = parent?.firstChild; node; node = node.nextSibling) {
    if (node.localName === localName && node instanceof Element) {
      children.push(node);
    }
  }
  return children;
}

export function findDescendants(
  ancestor: Document | Element | undefined,
  localName: string,
): Element[] {
  return ancestor === undefined
    ? []
    : Array.from(ancestor.getElementsByTagNameNS('*', localName));
}

/** Returns the first child element of each local name. */
export function indexChildren(
  parent: Node | undefined,
): Map<string | null, Element> {
  const children = new Map<string | null, Element>();
  for (let node = parent?.lastChild; node; node = node.previousSibling) {
    if (node instanceof Element) {
      children.set(node.localName, node);
    }
  }
  return children;
}

export function getText(element: Element | undefined): string {
  return element?.textContent?.trim() ?? '';
}

/** Like `getText`, but keeps the tags of HTML that is neither escaped nor in CDATA. */
export function getMarkup(element: Element | undefined): string {
  let markup = '';
  for (let node = element?.firstChild; node; node = node.nextSibling) {
    if (node instanceof Element) {
      markup += node.toString();
    } else if (node instanceof Text) {
      markup += node.data;
    }
  }
  return markup.trim();
}

export function getChildText(
  parent: Node | undefined,
  localName: string,
): string {
  return getText(findChildren(parent, localName)[0]);
}
