import type { VNode } from "preact";
import { lerp, type Point, sample, times } from "../../kit/maths";
import { clip } from "../../kit/paint";
import { curve } from "../../kit/paths";
import { pathOf } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import { fittingScale } from "../laying";
import type { OverProps, Topping } from "../topping";
import { traced } from "./lines";

const CHOCOLATE = COLOURS["chocolat noir"];
const LINES = 7;
/** The distance between two passes of the knife, which goes one way and then the other. */
const PASS = 56;
const PULL = 0.17;

/** Lines of chocolate drawn into chevrons, as far as the knife has come. */
function Over({ surface, progress }: OverProps): VNode {
  const passes = Math.max(4, Math.round((2 * surface.halfWidth) / (PASS * surface.scale)));
  const pullAt = (pass: number): number => (pass / passes <= progress ? PULL * (-1) ** pass : 0);
  const feathers = times(LINES, (row) =>
    times(passes, (pass) =>
      sample(
        7,
        (share): Point => [
          lerp(-1, 1, (pass + share) / passes),
          lerp(-1, 1, (row + 0.5) / LINES) +
            pullAt(pass) * (1 - share) ** 3 +
            pullAt(pass + 1) * share ** 3,
        ],
      ),
    ),
  ).flat();
  return (
    <path
      d={feathers.map((feather) => curve(traced(surface, feather))).join("")}
      clip-path={clip(pathOf(surface))}
      fill="none"
      stroke={CHOCOLATE}
      stroke-width={4.5 * fittingScale(surface, 130)}
    />
  );
}

export default { colour: CHOCOLATE, height: 0, Over } satisfies Topping;
