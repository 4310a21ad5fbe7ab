import type { VNode } from "preact";
import { cos, lerp, type Point, sample, sin } from "../../kit/maths";
import { COLOURS } from "../../vocabulary/colours";
import type { OverProps, Topping } from "../topping";
import { drizzled } from "./drizzle";
import { parallels, type Stroke, Threads, traced, tracedSoFar } from "./lines";

const CHOCOLATE = COLOURS["chocolat noir"];
const LINES = 7;
const LOOPS = 5;
/** From this half width, a rectangle is a whole cake. */
const LARGE = 170;
/** From this ratio of length to depth, the cake is a millefeuille. */
const LONG = 1.7;

const drizzle = drizzled(CHOCOLATE);

/** The slanted loops of a word written with a cone. */
const FLOURISH: Stroke = sample(LOOPS * 12, (share): Point => {
  const angle = share * LOOPS * 360;
  const rise = (1 - cos(angle)) * (0.2 + 0.28 * (1 - share) ** 4);
  return [lerp(-0.7, 0.66, share) + sin(angle) * 0.13 + rise * 0.2, 0.3 - rise];
});

/** Lines to feather on a long cake, writing on a square one, and a drizzle on anything else. */
function Over(props: OverProps): VNode {
  const { surface, progress } = props;
  if (surface.shape === "round" || surface.halfWidth < LARGE * surface.scale) {
    return <drizzle.Over {...props} />;
  }
  if (surface.halfWidth > surface.halfDepth * LONG) {
    return (
      <Threads
        lines={tracedSoFar(props, parallels(surface, LINES, 0))}
        colour={CHOCOLATE}
        width={5 * surface.scale}
      />
    );
  }
  const written = traced(surface, FLOURISH.slice(0, Math.ceil(FLOURISH.length * progress)));
  return (
    <Threads lines={[written]} colour={COLOURS["chocolat au lait"]} width={7 * surface.scale} />
  );
}

export default { ...drizzle, Over } satisfies Topping;
