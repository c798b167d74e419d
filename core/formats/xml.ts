import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { DOMParser, type Element, type Node } from "@xmldom/xmldom";
import { Refusal } from "./refusal";

const DECLARATION_BYTES = 200;
const ELEMENT_NODE = 1;
const TEXT_NODE = 3;

const decode = (bytes: Uint8Array, fatal: boolean): string => {
  const opening = String.fromCharCode(...bytes.subarray(0, DECLARATION_BYTES));
  // A declaration that reads as single bytes is not in UTF-16, whatever it says.
  const declared = /<\?xml[^>]*encoding\s*=\s*["'](?!utf-?16)([\w-]+)/i.exec(opening)?.[1];
  try {
    // As a stream, since a file that is cut off may end within a letter.
    return new TextDecoder(getBOMEncoding(bytes) ?? declared, { fatal }).decode(bytes, {
      stream: true,
    });
  } catch {
    throw new Refusal("Some letters in this file cannot be read. Save it as UTF-8 and try again.");
  }
};

const parse = (text: string, prefixes: readonly string[] = []): Element | null =>
  new DOMParser({
    locator: false,
    // Slips such as a bare "&" are reported here, and read as their author meant them.
    onError: () => undefined,
    xmlns: Object.fromEntries(prefixes.map((prefix) => [prefix, `urn:undeclared:${prefix}`])),
  }).parseFromString(text, "text/xml").documentElement;

/** Globe tools use prefixes such as `xsi:` and `gx:` without declaring them. */
const parseWithAnyPrefix = (text: string): Element | null => {
  try {
    return parse(text);
  } catch (error) {
    if (!String(error).includes("NamespaceError")) throw error;
    const uses = new Set(text.match(/[<\s](?!xml(ns)?:)[\w-]+(?=:\w)/g));
    return parse(
      text,
      Array.from(uses, (use) => use.slice(1)),
    );
  }
};

const isCutOff = (text: string): boolean => {
  const root = /<([\w:-]+)/.exec(text)?.[1];
  return !text.includes(`</${root}>`);
};

/**
 * `format`, such as "KML", is what refusals say the file should have been. `everyLetter` refuses
 * text that is not in the encoding that it declares, for files whose words are shown.
 */
export const xmlText = (
  bytes: Uint8Array,
  format: string,
  { everyLetter = false } = {},
): string => {
  const text = decode(bytes, everyLetter).trim();
  if (text === "") throw new Refusal("This file is empty.");
  if (!text.startsWith("<")) throw new Refusal(`This is not a ${format} file.`);
  if (/<(!doctype\s+)?([\w:-]+)/i.exec(text)?.[2]?.toLowerCase() === "html") {
    throw new Refusal(`This is a web page, not a ${format} file. Download the file itself.`);
  }
  return text;
};

/** The root element. */
export const parseXml = (bytes: Uint8Array, format: string): Element => {
  const text = xmlText(bytes, format, { everyLetter: true });
  try {
    const root = parseWithAnyPrefix(text);
    if (root) return root;
  } catch {
    if (isCutOff(text)) throw new Refusal("This file is cut off. Download or save it again.");
  }
  throw new Refusal(`This ${format} file is damaged. Save it again in the tool that made it.`);
};

const isElement = (node: Node): node is Element => node.nodeType === ELEMENT_NODE;

/** The child elements, or those of one `localName`. Far quicker than xmldom's live lists. */
export const childrenOf = (parent: Element, name?: string): Element[] => {
  const children: Element[] = [];
  for (let node = parent.firstChild; node; node = node.nextSibling) {
    if (isElement(node) && (name === undefined || node.localName === name)) children.push(node);
  }
  return children;
};

export const textOf = (element: Element): string => {
  const { firstChild } = element;
  const isOneText = firstChild === element.lastChild && firstChild?.nodeType === TEXT_NODE;
  return ((isOneText ? firstChild.nodeValue : element.textContent) ?? "").trim();
};

/** The text of the first child of that `localName`, or "". */
export const childText = (parent: Element, name: string): string => {
  for (let node = parent.firstChild; node; node = node.nextSibling) {
    if (node.localName === name && isElement(node)) return textOf(node);
  }
  return "";
};

/** Visits the elements below `root` in order, and goes into those for which `visit` is true. */
export const walk = (root: Element, visit: (element: Element) => boolean): void => {
  let node: Node | null = root.firstChild;
  while (node) {
    let next: Node | null = isElement(node) && visit(node) ? node.firstChild : null;
    for (; !next && node && node !== root; node = node.parentNode) next = node.nextSibling;
    node = next;
  }
};
