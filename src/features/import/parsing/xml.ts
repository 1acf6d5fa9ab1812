import {DOMParser, type Document, Element, type Node} from '@xmldom/xmldom';

/** Throws ParseError if the structure of `text` is broken. */
export function parseXml(text: string): Document {
  // xmldom recovers from errors such as a bare "&". Without a handler it also logs them.
  const parser = new DOMParser({onError: () => {}});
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

export function getChildText(
  parent: Node | undefined,
  localName: string,
): string {
  return getText(findChildren(parent, localName)[0]);
}
