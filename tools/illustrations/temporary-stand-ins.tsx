// TEMPORARY: plain stand-ins for the words that nobody has drawn yet. Delete this file, with its
// import and the one line that calls it in load.ts, once every word has its drawing.
import palets from "./forms/biscuits/palets";
import creme from "./forms/mixtures/creme";
import { powderOf } from "./ingredients/powder";
import { dot } from "./kit/paths";
import { Plate } from "./kit/plate";
import { scatterOn } from "./kit/surface";
import type { Drawings } from "./load";
import culDePoule from "./places/cul-de-poule";
import worktop from "./places/plan-de-travail";
import montrer from "./scenes/serving/montrer";
import { MIXTURE_FORMS } from "./vocabulary/forms";

const UNDRAWN = "#8f9bd0";

export function standInFor(folder: keyof Drawings, word: string): unknown {
  const standIns: Partial<Drawings> = {
    covers: () => <Plate at={[540, 440]} radius={430} />,
    forms: word in MIXTURE_FORMS ? creme : palets,
    ingredients: powderOf(UNDRAWN),
    places: word === "marbre" ? worktop : culDePoule,
    scenes: montrer,
    toppings: {
      colour: UNDRAWN,
      height: 0,
      Over: ({ surface }) => (
        <path
          d={scatterOn(surface, 12)
            .map(({ at }) => dot(at, 5))
            .join("")}
          fill={UNDRAWN}
        />
      ),
    },
  };
  return standIns[folder];
}
