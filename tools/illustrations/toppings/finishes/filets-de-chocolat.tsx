import type { VNode } from "preact";
import { COLOURS } from "../../vocabulary/colours";
import type { OverProps, Topping } from "../topping";
import { drizzled } from "./drizzle";
import { parallels, Threads, tracedSoFar } from "./lines";

const CHOCOLATE = COLOURS["chocolat noir"];
const LINES = 7;
/** From this half width, a rectangle is a whole cake. */
const LARGE = 170;

const drizzle = drizzled(CHOCOLATE);

/** Lines to feather on a whole millefeuille, and a drizzle on anything else. */
function Over(props: OverProps): VNode {
  const { surface } = props;
  if (surface.shape === "round" || surface.halfWidth < LARGE * surface.scale) {
    return <drizzle.Over {...props} />;
  }
  return (
    <Threads
      lines={tracedSoFar(props, parallels(surface, LINES, 0))}
      colour={CHOCOLATE}
      width={5 * surface.scale}
    />
  );
}

export default { ...drizzle, Over } satisfies Topping;
