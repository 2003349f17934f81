import { normalizeCharacters } from './characters';
import { joinLabels } from './labels';
import type { ActivityEntry, Deduction, Task } from './records';

/** Characters that Unicode decomposition does not reduce to the typed form. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  þ: 'th',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '‐': '-',
  '–': '-',
};
const REPLACED_CHARACTER_PATTERN = new RegExp(
  `[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`,
  'g',
);

/** Marks on other scripts distinguish letters (й and и, ガ and カ), so they stay. */
const LATIN_ACCENT_PATTERN = /([a-z])[\u0300-\u036f]+/g;

export function normalizeSearchText(text: string): string {
  return normalizeCharacters(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(
      REPLACED_CHARACTER_PATTERN,
      character => CHARACTER_REPLACEMENTS[character] ?? character,
    )
    .replace(LATIN_ACCENT_PATTERN, '$1')
    .normalize('NFC');
}

export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Records and record lists are immutable, so identity is a valid cache key. */
function memoizeByIdentity<Key extends object>(
  computeText: (key: Key) => string,
): (key: Key) => string {
  const textsByKey = new WeakMap<Key, string>();
  return key => {
    let text = textsByKey.get(key);
    if (text === undefined) {
      text = computeText(key);
      textsByKey.set(key, text);
    }
    return text;
  };
}

const getTaskText = memoizeByIdentity((task: Task) =>
  normalizeSearchText(
    joinLabels([task.title, task.provider, task.reference, task.notes], '\n'),
  ),
);
const getEntriesText = memoizeByIdentity((entries: readonly ActivityEntry[]) =>
  normalizeSearchText(entries.map(entry => entry.text).join('\n')),
);
const getDeductionsText = memoizeByIdentity(
  (deductions: readonly Deduction[]) =>
    normalizeSearchText(
      deductions.map(deduction => deduction.reason).join('\n'),
    ),
);

/** Returns the searchable text of one task, normalizing each record only once. */
export function getSearchText(
  task: Task,
  entries: readonly ActivityEntry[],
  deductions: readonly Deduction[],
): string {
  return [
    getTaskText(task),
    getEntriesText(entries),
    getDeductionsText(deductions),
  ].join('\n');
}

export interface SearchEntry<Item> {
  item: Item;
  /** The output of normalizeSearchText. */
  text: string;
}

/** Returns the items whose text contains every term. */
export function findMatches<Item>(
  index: readonly SearchEntry<Item>[],
  terms: readonly string[],
): Item[] {
  let matches = index;
  for (const term of terms) {
    matches = matches.filter(entry => entry.text.includes(term));
  }
  return matches.map(entry => entry.item);
}
