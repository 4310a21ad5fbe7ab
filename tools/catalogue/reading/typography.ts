const NO_BREAK_SPACE = "\u00a0";

const NUMBER_THEN_UNIT =
  /(\d) ?(°C|%|(?:[km]?g|[mcd]?l|[mc]m|h|min|s|heures?|minutes?|secondes?|jours?)(?![\p{L}\d']))/gu;
const HOURS_THEN_MINUTES = /(\d)\s?h ?(\d\d)\b/g;
// The colon of "1:2" is not punctuation, and "?!" takes a single space.
const HIGH_PUNCTUATION = / ?([;?!]+|:(?!\d))/g;

/** Sets French text, so that writers can type plain spaces. */
export function typeset(text: string): string {
  return text
    .replace(/\s+/g, " ")
    .trim()
    .replace(/[’‘]/g, "'")
    .replace(NUMBER_THEN_UNIT, `$1${NO_BREAK_SPACE}$2`)
    .replace(HOURS_THEN_MINUTES, `$1${NO_BREAK_SPACE}h${NO_BREAK_SPACE}$2`)
    .replace(HIGH_PUNCTUATION, `${NO_BREAK_SPACE}$1`)
    .replace(/« ?/g, `«${NO_BREAK_SPACE}`)
    .replace(/ ?»/g, `${NO_BREAK_SPACE}»`);
}

export function typesetSentence(text: string): string {
  return typeset(text).replace(/^./, (first) => first.toUpperCase());
}
