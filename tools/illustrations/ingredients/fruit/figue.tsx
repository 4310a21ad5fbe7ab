import { stamp } from "../../kit/at";
import { Glow, Shadow } from "../../kit/light";
import { lerp, sample } from "../../kit/maths";
import { linear } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { plump, type Tones } from "../../kit/shading";
import { FigQuarter } from "../../toppings/fruit/fig";
import { ingredient } from "../ingredient";

const OUTLINE = "M-6-112C-8-84-52-78-52-38-52-10-26 3 0 3S52-10 52-38C52-78 10-84 7-112Z";
const SKIN: Tones = ["#a07ca0", "#643a62", "#3a1e3e", "#46264a"];

export const Fig = stamp(() => {
  const ribs = sample(8, (share) => {
    const across = lerp(-1, 1, share);
    return taper(
      [
        [across * 5, -98],
        [across * 26, -70],
        [across * 44, -38],
        [across * 22, -4],
      ],
      2.2,
    );
  });
  return (
    <g>
      <Shadow at={[4, -4]} rx={44} ry={18} />
      <path d={OUTLINE} fill={plump(SKIN)} />
      <path d={ribs.join("")} fill={SKIN[0]} fill-opacity={0.4} />
      <path
        d={OUTLINE}
        fill={linear(
          [
            [0.04, "#9aa850"],
            [0.36, "#9aa850", 0],
          ],
          90,
        )}
      />
      <Glow at={[-22, -54]} rx={20} turn={-50} opacity={0.35} />
    </g>
  );
});

export default ingredient({
  colour: "#b8424e",
  stature: "low",
  falls: "pieces",
  Piece: ({ variant }) => <FigQuarter shape={variant} scale={0.8} />,
  Portion: () => (
    <g>
      <Fig at={[24, -20]} />
      <Fig at={[-56, 16]} />
      <Shadow at={[62, 34]} rx={34} ry={13} />
      <FigQuarter at={[56, 38]} turn={12} shape={0} />
    </g>
  ),
});
