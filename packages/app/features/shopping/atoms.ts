import { eggsToBuy, linesByAisle, type ShoppingLine } from "@mitron/domain/shopping";
import { type Atom, atom } from "jotai";
import { selectAtom } from "jotai/utils";
import { shoppingListAtom } from "../../atoms/shopping";

// Every change derives all lines anew. These atoms cut them up, so that a tick renders one row.

export const aislesAtom = atom((get) => linesByAisle(get(shoppingListAtom)));

const linesAtom = atom((get) => get(aislesAtom).flatMap(({ lines }) => lines));
const linesByKeyAtom = atom((get) => new Map(get(linesAtom).map((line) => [line.key, line])));

export const outlineAtom = selectAtom(
  aislesAtom,
  (aisles) =>
    aisles.map(({ aisle, lines }) => ({
      aisle,
      lineKeys: lines.map(({ key }) => key),
      eggs: eggsToBuy(lines),
    })),
  haveSameContent,
);

export const chipsAtom = atom((get) => get(shoppingListAtom).recipes);

export const hasTickedLinesAtom = atom((get) => get(linesAtom).some(({ ticked }) => ticked));

export const showsRecipesAtom = atom(false);

export function createLineAtom(key: string): Atom<ShoppingLine | undefined> {
  return selectAtom(linesByKeyAtom, (lines) => lines.get(key), haveSameContent);
}

function haveSameContent(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
