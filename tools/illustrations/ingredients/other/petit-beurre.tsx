import { At, Flat, stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { lerp, sample, times } from "../../kit/maths";
import { rectangle } from "../../kit/outlines";
import { radial } from "../../kit/paint";
import { dot, polygon } from "../../kit/paths";
import { leanOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { ingredient } from "../ingredient";

const [HALF_WIDTH, HALF_DEPTH] = [70, 56];
const SIDES = [-1, 1];
const TEETH = SIDES.flatMap((side) => [
  ...sample(12, (share) => dot([lerp(-58, 58, share), side * HALF_DEPTH], 5.6)),
  ...sample(9, (share) => dot([side * HALF_WIDTH, lerp(-43, 43, share)], 5.6)),
]).join("");
const EARS = rectangle(HALF_WIDTH - 1, HALF_DEPTH - 1)
  .map((corner) => dot(corner, 10))
  .join("");
const HOLES = times(24, (index) =>
  dot([(index % 6) * 20 - 50, Math.floor(index / 6) * 24 - 36], 2.6),
).join("");
const BODY = polygon(rectangle(HALF_WIDTH, HALF_DEPTH));

/** Lying on the origin, with its teeth, four browned ears and 24 holes. */
const Biscuit = stamp(({ facing }: { facing: number }) => (
  <g>
    {[0, -3, -6].map((y) => (
      <Flat at={[0, y]} turn={facing}>
        <g fill={browning(0.66 + y * 0.02)}>
          <path d={BODY} />
          <path d={TEETH + EARS} />
        </g>
      </Flat>
    ))}
    <Flat at={[0, -9]} turn={facing}>
      <path d={TEETH} fill={browning(0.36)} />
      <path d={EARS} fill={browning(0.48)} />
      <path
        d={BODY}
        fill={radial(
          [
            [0.4, browning(0.16)],
            [1, browning(0.46)],
          ],
          [0.5, 0.5],
          0.7,
        )}
      />
      <path d={HOLES} fill={browning(0.66)} />
    </Flat>
  </g>
));

export default ingredient({
  colour: COLOURS.blond,
  stature: "low",
  falls: "pieces",
  Piece: ({ variant }) => <Biscuit facing={leanOf(variant)} scale={0.55} />,
  Portion: () => (
    <At at={[0, 6]} scale={1.12}>
      <Shadow rx={84} />
      {[14, 24, 8, -16].map((facing, level) => (
        <Biscuit at={[0, level * -12]} facing={facing} />
      ))}
    </At>
  ),
});
