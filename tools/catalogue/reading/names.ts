import { foldWords, withoutPlural } from "@mitron/domain/text";

/** Equal for the ordinary spellings of a name: any case, with or without accents and plurals. */
export function nameKey(name: string): string {
  return foldWords(name).map(withoutPlural).join(" ");
}

export function idOf(name: string): string {
  return foldWords(name).join("-");
}

/** A map from the `nameKey` of each spelling to its meaning. */
export function bySpelling<T>(meanings: [meaning: T, spellings: string[]][]): Map<string, T> {
  return new Map(
    meanings.flatMap(([meaning, spellings]) =>
      spellings.map((spelling): [string, T] => [nameKey(spelling), meaning]),
    ),
  );
}
