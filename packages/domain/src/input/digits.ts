const THAI_ZERO = 0x0e50;
const FULL_WIDTH_OFFSET = 0xfee0;

/**
 * Thai digits become Arabic, and what comes along with a paste (full-width forms, direction marks,
 * zero-width spaces, typographic dashes) becomes plain or goes.
 */
export function plainText(typed: string): string {
  return typed
    .replace(/[\uff01-\uff5e]/g, (wide) =>
      String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO))
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .trim();
}

/** Drops the spaces, dashes, dots and brackets with which people group long numbers. */
export function withoutSeparators(typed: string): string {
  return plainText(typed).replace(/[\s\-.()]/g, '');
}
