export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

// XML has no way to write most control characters, or half of a surrogate pair.
const UNWRITABLE = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export const escapeXml = (text: string): string =>
  text.replace(UNWRITABLE, "").replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** To about a centimetre. */
export const degrees = (value: number): string => value.toFixed(7);

export const metres = (value: number): string => value.toFixed(1);
