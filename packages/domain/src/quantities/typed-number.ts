import { foldWords, withoutPlural } from "../text";

/** `ambiguous` is "1,250 g": a thousand and more to some, one and a quarter to others. */
export type TypingRefusal = { ok: false; reason: "unreadable" | "ambiguous" | "wrongUnit" };

type TypedNumber = {
  value: number;
  /** Whether its comma or point could also be a thousands separator. */
  mayBeThousands: boolean;
  /** What follows the number, as `nounsOf` gives it. */
  nouns: string[];
};

const MAX_TYPED_LENGTH = 80;

const NUMBER_THEN_WORDS = /^([\d.,/ ]+)([a-zà-öø-ÿœ][a-zà-öø-ÿœ'’. -]*)?$/;
const DECIMAL = /^(\d*|\d{1,3}( \d{3})+)([.,]\d*)?$/;
const FRACTION = /^(?:(\d+) )?(\d) ?\/ ?([1-9])$/;
const MAYBE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const ABOUT = /^(environ|about|~|≈)/;
const KILOS_THEN_GRAMS = /^(\d+) ?(?:kg|kilos?) ?(\d{3})(?: ?g)?$/;

const LINK_WORDS = ["a", "au", "d", "de", "l", "la"];

/** Reads "132g", "0,25 kg", "1kg200", "1 000 g", "1½" or "1 1/2 œuf". Null for anything else. */
export function readTypedNumber(typed: string): TypedNumber | null {
  if (typed.length > MAX_TYPED_LENGTH) return null;
  const plain = withPlainCharacters(typed)
    .replace(ABOUT, "")
    .trim()
    .replace(KILOS_THEN_GRAMS, "$1,$2 kg");
  const [, number = "", words = ""] = NUMBER_THEN_WORDS.exec(plain) ?? [];
  const digits = number.trim();
  const value = numberFrom(digits);
  if (value === null) return null;
  return { value, mayBeThousands: MAYBE_THOUSANDS.test(digits), nouns: nounsOf(words) };
}

/** Folded and singular: "Blancs d'œufs" gives blanc and oeuf. */
export function nounsOf(text: string): string[] {
  const [first, ...rest] = foldWords(text).map(withoutPlural);
  // The first word is kept whatever it is, since there "l" is a litre.
  return first ? [first, ...rest.filter((word) => !LINK_WORDS.includes(word))] : [];
}

function withPlainCharacters(typed: string): string {
  return typed
    .replace(/[¼½¾⅓⅔]/g, " $&")
    .normalize("NFKC")
    .replace(/\u2044/g, "/")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}

function numberFrom(digits: string): number | null {
  if (!/\d/.test(digits)) return null;
  if (DECIMAL.test(digits)) return Number(digits.replace(/ /g, "").replace(",", "."));

  const fraction = FRACTION.exec(digits);
  if (!fraction) return null;
  const [, whole = "0", numerator, denominator] = fraction;
  return Number(whole) + Number(numerator) / Number(denominator);
}
