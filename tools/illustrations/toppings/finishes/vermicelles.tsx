import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import { wobble } from "../../kit/paths";
import { narrowerHalf } from "../../kit/surface";
import type { OverProps, Topping } from "../topping";
import { parallels, Threads, tracedSoFar } from "./lines";

const CHESTNUT = "#a07650";
const STRANDS = 16;
const DIRECTIONS = [80, 10, 160];

/** Strands of chestnut cream, piped over and over until they hide what is under them. */
function Over(props: OverProps): VNode {
  const { surface, variant } = props;
  const mound = { ...surface, dome: Math.max(surface.dome, narrowerHalf(surface) * 0.6) };
  const strands = DIRECTIONS.flatMap((angle) => parallels(mound, STRANDS, angle));
  const width = narrowerHalf(surface) * 0.075;
  return (
    <g>
      {tracedSoFar({ ...props, surface: mound }, strands).map((strand, index) => (
        <Threads
          lines={[
            wobble(
              strand.filter((_, step) => step % 3 === 0),
              width * 0.5,
              variant + index,
            ),
          ]}
          colour={darken(CHESTNUT, 0.2 - Math.floor(index / STRANDS) * 0.1)}
          width={width}
        />
      ))}
    </g>
  );
}

export default { colour: CHESTNUT, height: 20, Over } satisfies Topping;
