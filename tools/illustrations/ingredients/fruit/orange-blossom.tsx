import { At, stamp } from "../../kit/at";
import { LIGHT } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { ORIGIN, times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { linear } from "../../kit/paint";
import { dot, line } from "../../kit/paths";
import { evenly } from "../../kit/shading";

/** Five waxy petals around a crown of stamens, 124 wide, on the origin with its shadow. */
export const OrangeBlossom = stamp(() => {
  const stamens = circle(15, 13);
  return (
    <g>
      <Shadow at={[2, 14]} rx={48} ry={30} opacity={0.25} />
      {times(5, (index) => (
        <At turn={index * 72 - 10}>
          <path
            d="M0-6C20-22 52-17 62 0 52 17 20 22 0 6Z"
            fill={linear(evenly("#e6dfb8", "#fffdf6", "#ffffff"))}
          />
          <path d="M16 0Q34-3 52 0 34 1 16 0Z" fill="#e2dac4" />
        </At>
      ))}
      <path
        d={stamens.map((tip) => line([ORIGIN, tip])).join("")}
        stroke={LIGHT}
        stroke-width={2.4}
      />
      <path d={stamens.map((tip) => dot(tip, 2.8)).join("")} fill="#f0b62e" />
      <path d={dot(ORIGIN, 5)} fill="#b4bb52" />
    </g>
  );
});
