import { nameStems } from "./names";
import { stemSet } from "./words";

const STAPLES = stemSet(`
  farine fecule maizena semoule riz levure levain bicarbonate sel fleur eau huile vinaigre
  sucre cassonade vergeoise miel sirop glucose fondant caramel confiture nappage colorant
  beurre lait creme mascarpone fromage yaourt oeuf jaune blanc gelatine pectine agar
  chocolat cacao praline pralin cafe the vanille cannelle gingembre epice muscade anis extrait
  amande noisette noix pistache coco marron raisin poudre pate puree jus zeste fruit
  citron orange pomme poire fraise framboise cerise abricot peche prune pruneau banane myrtille
  cassis mangue ananas figue rhubarbe rhum kirsch liqueur alcool biscuit
`);

/** Tells "combien de sucre" from "combien de personnes", which is not said to the app. */
export function isFood(spoken: string, ingredientNames: string[]): boolean {
  const [head = ""] = nameStems(spoken);
  return STAPLES.has(head) || ingredientNames.some((name) => nameStems(name).includes(head));
}
