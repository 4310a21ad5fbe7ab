import { At, stamp } from "../../kit/at";
import { darken, mix, SHADOW } from "../../kit/colour";
import { Gloss, Glow, Shadow } from "../../kit/light";
import { circle } from "../../kit/outlines";
import { coatFill, wallFill, warmed } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { Shine } from "../../kit/shading";
import { Cherry } from "../../toppings/fruit/cherry";
import { Calyx, Strawberry } from "../../toppings/fruit/strawberry";
import { COLOURS } from "../../vocabulary/colours";

const STRAWBERRY_COAT =
  "M-44-33C-34-42-22-38-8-43S30-42 44-35C43-60 24-99 0-100-24-99-43-58-44-33Z";
const FONDANT_COAT =
  "M-21-52C-30-46-33-38-33-28-33-9-19 4 0 4S33-9 33-28C33-38 30-46 22-52 20-30-19-30-21-52Z";
const CHERRY_COAT =
  "M-1-68C-2-57-8-57-16-54-29-49-34-39-34-28-34-9-19 3 0 3S34-9 34-28C34-39 29-49 18-54 11-57 7-58 7-68Q3-71-1-68Z";

/** Lying on the origin with its tip to the right and its shadow, 130 long. */
export const DippedStrawberry = stamp(({ colour, shape }: { colour: string; shape: number }) => (
  <g>
    <Shadow at={[0, -2]} rx={52} ry={16} />
    <path
      d={blob(wobble(projectAll(circle(36, 9)), 2, shape))}
      transform="translate(12 -5)scale(1 0.55)"
      fill={coatFill(colour)}
    />
    <At at={[-38, -50]} turn={108}>
      <Calyx at={[0, 7]} turn={14} scale={0.9} />
      <Strawberry shape={shape} />
      <path
        d={STRAWBERRY_COAT}
        transform="translate(0 3)scale(0.95 1)"
        fill={SHADOW}
        fill-opacity={0.35}
      />
      <path d={STRAWBERRY_COAT} fill={coatFill(colour)} />
      <Glow at={[-20, -62]} rx={12} ry={26} turn={22} opacity={0.3} />
      <Gloss
        along={[
          [-33, -45],
          [-27, -65],
          [-13, -86],
        ]}
        width={2.8}
      />
      <Gloss
        along={[
          [-20, -42],
          [-8, -46],
          [10, -46],
        ]}
        width={1}
        opacity={0.4}
      />
      <Calyx at={[0, 5]} scale={0.7} />
    </At>
  </g>
));

/** Sitting on the origin in its own small pool, coated up to its stalk: 70 wide. */
export const DippedCherry = stamp(({ colour }: { colour: string }) => (
  <g>
    <Shadow at={[0, -2]} rx={31} ry={13} />
    <ellipse cy={-3} rx={30} ry={12} fill={wallFill(darken(colour, 0.1))} />
    <ellipse cy={-5} rx={30} ry={12} fill={coatFill(warmed(colour, 0.12))} />
    <Cherry stalk />
    <path d={CHERRY_COAT} fill={coatFill(colour)} />
    <Shine at={[0, -27]} rx={33} ry={29} bounce={warmed(colour, 0.35)} />
  </g>
));

/** Fondant stops short of the stalk, and the fruit tints it. */
export const FondantCherry = stamp(() => (
  <g>
    <Shadow at={[0, -2]} rx={29} ry={12} />
    <Cherry stalk />
    <path d={FONDANT_COAT} fill={coatFill(mix(COLOURS.blanc, COLOURS.rose, 0.2))} />
  </g>
));
