const GROUPED = /^([1-9]\d{0,2}(?:([.,])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Reads a number as people type it: null when empty, NaN when it is no number.
 * Comma and point both mark decimals, except before exactly three digits, where they mark thousands.
 */
export const readTypedNumber = (text: string): number | null => {
  const compact = text.normalize("NFKC").replace(/[\s'’]/g, "");
  if (compact === "") return null;
  const sign = /^[-−–]/.test(compact) ? -1 : 1;
  const digits = compact.replace(/^[-−–+]/, "");
  const [, whole, , fraction = ""] = GROUPED.exec(digits) ?? [];
  if (whole) return sign * Number(`${whole.replace(/[.,]/g, "")}.${fraction}`);
  return PLAIN.test(digits) ? sign * Number(digits.replace(",", ".")) : NaN;
};
