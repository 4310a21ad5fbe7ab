import { isTimeUnit } from "./durations";
import { readNumber } from "./numbers";
import { splitWords, stemSet, type Word, writtenText } from "./words";

const FIT = { none: 0, nameAndMore: 1, partOfName: 2, startOfName: 3, exact: 4 };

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
  if (!first || !last) return null;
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
  const fits = items.map((item) => fitOf(said, nameStems(nameOf(item))));
  const best = Math.max(...fits);
  return best > FIT.none ? items.filter((_, index) => fits[index] === best) : [];
}

function fitOf(said: string[], name: string[]): number {
  if (said.length === 0) return FIT.none;
  const startsAlike = said[0] === name[0];
  const isWhollySaid = name.every((stem) => said.includes(stem));
  const saysMore = said.some((stem) => !name.includes(stem));
  if (saysMore) return startsAlike && isWhollySaid ? FIT.nameAndMore : FIT.none;
  if (isWhollySaid) return FIT.exact;
  return startsAlike ? FIT.startOfName : FIT.partOfName;
}

function fitsInName({ folded, stem }: Word): boolean {
  return /^[a-z]+$/.test(folded) && !isTimeUnit(folded) && !NEVER_IN_A_NAME.has(stem);
}
