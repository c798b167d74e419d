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

/** Descriptions are often HTML. A table's rows become lines, such as "Ceiling: 3500 ft". */
export const plainText = (markup: string): string => {
  if (!markup.includes("<") && !markup.includes("&") && !markup.includes("\n")) return markup;
  return markup
    .slice(0, MAX_MARKUP_LENGTH)
    .replace(/\s\s+/g, (space) => (space.includes("\n") ? "\n" : " "))
    .replace(/<!--[^]*?(?:-->|$)|<(script|style|head)\b[^]*?(?:<\/\1>|$)/gi, "")
    .replace(/:?(?:<\/(?:b|i|strong)>)?<\/t[dh]>\s?<t[dh]\b[^<>]*>/gi, ": ")
    .replace(/<\/?(?:br|p|div|tr|li|h\d|hr)\b[^<>]*>/gi, "\n")
    .replace(/<[/!]?[a-z][\w:-]*(?:[\s/][^<>]*(?:>|$)|>)/gi, "")
    .replace(/&(?:[a-z]\w{1,30}|#\d{1,6}|#x[\da-f]{1,5});/gi, decodeEntity)
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean)
    .join("\n");
};
