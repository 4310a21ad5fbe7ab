import { stamp } from "../../kit/at";
import { dim, lighten, SHADOW } from "../../kit/colour";
import { linear } from "../../kit/paint";

const LEAF = "M0 0C24-52 100-52 160-4 108 46 28 48 0 0Z";
const VEINS = `M6 0Q80-10 150-4${[24, 50, 76, 102].map((x) => `M${x + 26} ${x / 9 - 34}L${x} -4L${x + 26} ${28 - x / 9}`).join("")}`;

/** Its stalk is on the origin and its tip 160 to the right. */
export const MarzipanLeaf = stamp(({ colour }: { colour: string }) => (
  <g>
    <path d={LEAF} transform="translate(4 9)" fill={SHADOW} fill-opacity={0.18} />
    <path d={LEAF} transform="translate(0 4)" fill={dim(colour, 0.35)} />
    <path
      d={LEAF}
      fill={linear(
        [
          [0, lighten(colour, 0.36)],
          [0.46, dim(colour, 0.1)],
          [0.52, lighten(colour, 0.24)],
          [1, dim(colour, 0.08)],
        ],
        90,
      )}
    />
    <g fill="none" stroke-width={2}>
      <path d={VEINS} transform="translate(1 1.6)" stroke={lighten(colour, 0.45)} />
      <path d={VEINS} stroke={dim(colour, 0.3)} />
    </g>
  </g>
));
