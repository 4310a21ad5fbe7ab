import type { Recipe } from "@mitron/domain/catalogue";

type Group<Item> = { title: string; preparationIndex: number; items: Item[] };

/** Groups lines or steps: a base's under its name, and the recipe's own under their headings. */
export function byPreparation<Item extends { preparationIndex: number }>(
  recipe: Recipe,
  items: Item[],
): Group<Item>[] {
  const groups: Group<Item>[] = [];
  for (const item of items) {
    const { preparationIndex } = item;
    const preparation = recipe.preparations[preparationIndex];
    const { title } = preparation?.base ?? preparation ?? recipe;
    const last = groups.at(-1);
    if (last?.title === title) last.items.push(item);
    else groups.push({ title, preparationIndex, items: [item] });
  }
  return groups;
}

/** "Génoise · Cuire", or the heading alone when it is the recipe's own. */
export function preparationName(recipe: Recipe, preparationIndex: number): string {
  const preparation = recipe.preparations[preparationIndex];
  return [preparation?.base?.title, preparation?.title].filter(Boolean).join(" · ");
}
