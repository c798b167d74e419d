import { DOMParser } from "@xmldom/xmldom";

const MAX_MARKUP_LENGTH = 50_000;
const MAX_REMEMBERED_ENTITIES = 1000;

const entities = new Map<string, string>();

const decodeEntity = (entity: string): string => {
  let text = entities.get(entity);
  if (text === undefined) {
    const parser = new DOMParser({ onError: () => undefined });
    text =
      parser.parseFromString(`<p>${entity}</p>`, "text/html").documentElement?.textContent ?? "";
    if (entities.size < MAX_REMEMBERED_ENTITIES) entities.set(entity, text);
  }
  return text;
};

/** Without one of these, a "<" is the author's own, as in "Stay <FL65" or "Zone <B>". */
const SIGN_OF_HTML = /<(?:\/[a-z]|!--|(?:br|hr|p|li|img|meta)[\s/>]|\w+\s+[\w-]+=)/i;
const TAG = /<\/?(?:[a-z]+|h\d|\w+:\w+)(?:\s[^<>=]*=[^<>]*(?:>|$)|\s?\/?>)|<[!?][a-z][^<>]*>/gi;

const withoutTags = (html: string): string =>
  html
    .replace(/<!--[^]*?(?:-->|$)|<(script|style|head)\b[^]*?(?:<\/\1>|$)/gi, "")
    .replace(/:?(?:<\/(?:b|i|strong)>)?\s?<\/t[dh]>\s?<t[dh]\b[^<>]*>\s?/gi, ": ")
    .replace(/<\/?(?:br|p|div|table|t[rdh]|li|h\d|hr)\b[^<>]*>/gi, "\n")
    .replace(TAG, "");

/** Descriptions are often HTML. A table's rows become lines, such as "Ceiling: 3500 ft". */
export const plainText = (markup: string): string => {
  if (!markup.includes("<") && !markup.includes("&") && !markup.includes("\n")) return markup;
  const text = markup
    .slice(0, MAX_MARKUP_LENGTH)
    .replace(/\s\s+/g, (space) => (space.includes("\n") ? "\n" : " "));
  return (SIGN_OF_HTML.test(text) ? withoutTags(text) : text)
    .replace(/&(?:[a-z]\w{1,30}|#\d{1,6}|#x[\da-f]{1,5});/gi, decodeEntity)
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean)
    .join("\n");
};
