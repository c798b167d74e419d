export const GROUP_CODE_RULE = "A group code has 4 to 32 letters or digits.";

/** Case, spaces and hyphens don't count. Phone keyboards turn hyphens into dashes. */
export const normaliseGroupCode = (typed: string): string =>
  typed
    .normalize("NFKC")
    .replace(/[\s\u2010-\u2015-]/g, "")
    .toUpperCase();

export const isGroupCode = (typed: string): boolean =>
  /^[\p{L}\p{M}\p{Nd}]{4,32}$/u.test(normaliseGroupCode(typed));
