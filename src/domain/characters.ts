/** Code point of zero in each decimal script in current use; NFKC handles full-width digits. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6,
  0x0c66, 0x0ce6, 0x0d66, 0x0de6, 0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x1090,
  0x17e0, 0x1810,
];

const ASCII_DIGITS_BY_CHARACTER = new Map(
  ZERO_CODE_POINTS.flatMap(zeroCodePoint =>
    [...'0123456789'].map(
      (digit, value) =>
        [String.fromCharCode(zeroCodePoint + value), digit] as const,
    ),
  ),
);

const NON_ASCII_DIGIT_PATTERN = new RegExp(
  `[${[...ASCII_DIGITS_BY_CHARACTER.keys()].join('')}]`,
  'g',
);

/** Soft hyphens, zero-width characters and direction marks, which pasted text carries. */
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Unifies character width and digit script, and removes invisible characters. */
export function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(
      NON_ASCII_DIGIT_PATTERN,
      character => ASCII_DIGITS_BY_CHARACTER.get(character) ?? character,
    );
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
