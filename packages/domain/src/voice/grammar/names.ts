import { isTimeUnit } from "./durations";
import { readNumber } from "./numbers";
import { splitWords, stemSet, type Word, writtenText } from "./words";

const MAX_NAME_WORDS = 5;

/** Found inside a name, as in "pâte à choux", but at neither end. */
const LINKS = stemSet("a au aux d de des du en et l la le les mon ma mes un une sans");

/** Words that show a sentence or another command, where a name was expected. */
const NEVER_IN_A_NAME = stemSet(`
  je j tu il ils elle on nous vous ce c ca cette se me te moi y qui que qu
  est sont etait as ai avez ont fait faut va reste sonne termine fini ecoule
  ne n pas non plus moins trop encore deja ou mais si tout tous ok
  environ presque combien quelques plusieurs dizaines peu beaucoup fois
  pour sur dans avec depuis pendant avant apres
  stop arrete annule supprime efface enleve retire pause pose reprends relance ajoute rajoute
  minuteur minuterie chrono numero appele nomme merci stp svp maintenant
`);

/** Gives words that can name a timer or an ingredient, as they were written. */
export function readName(words: Word[]): string | null {
  const [first] = words;
  const last = words.at(-1);
  if (!first || !last || words.length > MAX_NAME_WORDS) return null;
  if (LINKS.has(first.stem) || LINKS.has(last.stem)) return null;
  if (readNumber(last.folded) !== null) return null;
  return words.every(fitsInName) ? writtenText(words) : null;
}

/** The stems that tell one name from another: "pâte à choux" has two. */
export function nameStems(name: string): string[] {
  return splitWords(name)
    .map((word) => word.stem)
    .filter((stem) => !LINKS.has(stem));
}

/**
 * The items that a spoken name fits best. "Lait" means "lait" if there is one, else "lait entier",
 * else "chocolat au lait". Failing those, "sucre en poudre" means "sucre".
 */
export function findNamed<Item>(
  spoken: string,
  items: Item[],
  nameOf: (item: Item) => string,
): Item[] {
  const said = nameStems(spoken);
  const scores = items.map((item) => closeness(said, nameStems(nameOf(item))));
  const best = Math.max(...scores);
  return best > 0 ? items.filter((_, index) => scores[index] === best) : [];
}

function closeness(said: string[], name: string[]): number {
  if (said.length === 0) return 0;
  const startsAlike = said[0] === name[0];
  const isWhollySaid = name.every((stem) => said.includes(stem));
  if (!said.every((stem) => name.includes(stem))) return startsAlike && isWhollySaid ? 1 : 0;
  if (isWhollySaid) return 4;
  return startsAlike ? 3 : 2;
}

function fitsInName({ folded, stem }: Word): boolean {
  return /^[a-z]+$/.test(folded) && !isTimeUnit(folded) && !NEVER_IN_A_NAME.has(stem);
}
