import { MAX_INTEGER_DIGITS, type AmountFormat } from './amountFormat';
import { normalizeCharacters } from './characters';
import { findCurrency } from './currencies';

type AmountErrorCode =
  | 'not_a_number'
  | 'negative'
  | 'other_currency'
  | 'invalid_grouping'
  | 'ambiguous_separator'
  | 'excess_decimals'
  | 'too_large';

interface AmountError {
  isValid: false;
  code: AmountErrorCode;
  /** Shown to the user. */
  message: string;
}

type AmountParseResult = { isValid: true; amountMinor: number } | AmountError;

// \u066b is the Arabic decimal separator.

/** Whitespace, apostrophes and the Arabic thousands separator only ever group. */
const GROUPING_ONLY_PATTERN = /[\s'’\u066c]+/g;
/** "60,-" and "60.–" are whole amounts in German, Dutch and Nordic prices. */
const WHOLE_AMOUNT_DASH_PATTERN = /(\d)[.,:][-–—]{1,2}(?!\d)/;
const NEGATIVE_PATTERN = /[-−–—]|\(.*\)/;
/** Captures the prefix, the number and the suffix. A period after a letter ends an abbreviation. */
const AMOUNT_PATTERN =
  /^((?:[a-z]\.|[^\d.,\u066b])*)(\d[\d .,\u066b]*|[.,\u066b]\d+)(\D*)$/i;
const CURRENCY_SYMBOL_PATTERN =
  /^([a-z]{0,3}[$£¤¥֏؋৳฿៛\u20a0-\u20cf]|kr|zł|kč|ft|fr|sfr|lei|rs|rp|rm|r|tl|euros?|руб|грн|円|元|원)\.?$/i;
/** Groups of three digits, or the Indian groups of two, with one separator throughout. */
const GROUPED_INTEGER_PATTERN =
  /^[1-9](?:\d{0,2}([., ])\d{3}(?:\1\d{3})*|\d?([, ])(?:\d{2}\2)+\d{3})$/;
/** Superscript, subscript and circled digits, which normalization would turn into plain ones. */
const DECORATED_DIGIT_PATTERN = /[²³¹\u2070-\u2089\u2460-\u24ff]/;
const MAX_INPUT_LENGTH = 60;

function createError(code: AmountErrorCode, message: string): AmountError {
  return { isValid: false, code, message };
}

const NOT_A_NUMBER_ERROR = createError(
  'not_a_number',
  'Enter the amount as a number',
);
const TOO_LARGE_ERROR = createError(
  'too_large',
  `Use at most ${MAX_INTEGER_DIGITS} digits before the decimals`,
);

function findAffixError(affix: string, currency: string): AmountError | null {
  const code = affix.toUpperCase();
  if (
    affix === '' ||
    affix === '+' ||
    code === currency ||
    CURRENCY_SYMBOL_PATTERN.test(affix)
  ) {
    return null;
  }
  return findCurrency(code)
    ? createError(
        'other_currency',
        `Enter the amount in ${currency}, not ${code}`,
      )
    : NOT_A_NUMBER_ERROR;
}

/** True for "1,200" when "," is not the device's decimal separator. */
function hasSingleGroupingSeparator(
  numberText: string,
  format: AmountFormat,
): boolean {
  return (
    /^[1-9]\d{0,2}[.,]\d{3}$/.test(numberText) &&
    !numberText.includes(format.decimalSeparator)
  );
}

/** Returns the integer part, grouping included, and the fraction digits. */
function splitNumber(
  numberText: string,
  format: AmountFormat,
): [string, string] {
  const [, integerText = '', separator, fractionText = ''] =
    /^(.*)([.,\u066b])(\d*)$/.exec(numberText) ?? [];
  const hasFraction =
    separator !== undefined &&
    !integerText.includes(separator) &&
    !hasSingleGroupingSeparator(numberText, format);
  return hasFraction ? [integerText, fractionText] : [numberText, ''];
}

function parseNumber(
  numberText: string,
  format: AmountFormat,
): AmountParseResult {
  const { currency, decimalSeparator, minorUnitExponent } = format;
  if (
    minorUnitExponent === 3 &&
    hasSingleGroupingSeparator(numberText, format)
  ) {
    const asInteger = numberText.replace(/[.,]/, '');
    const asDecimal = numberText.replace(/[.,]/, decimalSeparator);
    return createError(
      'ambiguous_separator',
      `${numberText} could mean two amounts. Type ${asInteger} or ${asDecimal}`,
    );
  }

  const [integerText, fractionText] = splitNumber(numberText, format);
  if (/\D/.test(integerText) && !GROUPED_INTEGER_PATTERN.test(integerText)) {
    return createError(
      'invalid_grouping',
      'Check the spaces, commas and points in this amount',
    );
  }
  const integerDigits = integerText.replace(/\D/g, '').replace(/^0+/, '');
  if (integerDigits.length > MAX_INTEGER_DIGITS) {
    return TOO_LARGE_ERROR;
  }

  // ".00" adds nothing in any currency. ".000" could be a mistyped thousand.
  const fractionDigits = fractionText.replace(/^00?$/, '');
  if (fractionDigits.length > minorUnitExponent) {
    return createError(
      'excess_decimals',
      minorUnitExponent === 0
        ? `${currency} has no decimal places`
        : `Use at most ${minorUnitExponent} decimal places`,
    );
  }
  return {
    isValid: true,
    amountMinor: Number(
      integerDigits + fractionDigits.padEnd(minorUnitExponent, '0'),
    ),
  };
}

/** Converts typed or pasted text to minor units without rounding or floating point. */
export function parseAmount(
  text: string,
  format: AmountFormat,
): AmountParseResult {
  const normalizedText = normalizeCharacters(text)
    .replace(GROUPING_ONLY_PATTERN, ' ')
    .replace(WHOLE_AMOUNT_DASH_PATTERN, '$1')
    .trim();
  if (normalizedText.length > MAX_INPUT_LENGTH) {
    return /^[\d ,.]+$/.test(normalizedText)
      ? TOO_LARGE_ERROR
      : NOT_A_NUMBER_ERROR;
  }

  const [, prefix = '', numberText, suffix = ''] =
    AMOUNT_PATTERN.exec(normalizedText) ?? [];
  if (numberText === undefined || DECORATED_DIGIT_PATTERN.test(text)) {
    return NOT_A_NUMBER_ERROR;
  }
  const affixText = `${prefix} ${suffix}`;
  if (NEGATIVE_PATTERN.test(affixText)) {
    return createError('negative', 'The amount can’t be negative');
  }
  const affixError = affixText
    .split(' ')
    .map(affix => findAffixError(affix, format.currency))
    .find(Boolean);
  return affixError ?? parseNumber(numberText.trim(), format);
}
