import type { VNode } from "preact";
import { TART } from "../../forms/tarts/tarte";
import abricot from "../../ingredients/fruit/abricot";
import { At, stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { linear } from "../../kit/paint";
import { Plate } from "../../kit/plate";
import { arrangeOn, inset, raised, scatterOn } from "../../kit/surface";
import { leanOf, shapeOf } from "../../toppings/laying";
import { PistachioNib } from "../../toppings/nuts/pistachio";
import type { HeroProps } from "../hero";
import { BakedCream } from "./parts/baked-cream";
import { fillingTop, WholeTart } from "./parts/filled-tart";

const TOP = fillingTop(TART);
const PISTACHIO_CREAM = "#aab562";

const QUARTER = "M2-98C34-78 50-36 36-6 26 12-24 12-35-6-48-36-30-78 2-98Z";

/** Standing tip up, where the oven has scorched it. */
const RoastedApricot = stamp(() => (
  <g>
    <path
      d={QUARTER}
      fill={linear(
        [
          [0, browning(0.95)],
          [0.3, "#d8601c"],
          [1, "#dc7418"],
        ],
        90,
      )}
    />
    <path
      d={QUARTER}
      transform="translate(-5 -5)scale(0.8 0.92)"
      fill={linear(
        [
          [0, browning(0.85)],
          [0.24, "#f29a28"],
          [0.55, "#ffbe48"],
          [1, "#f7a22e"],
        ],
        90,
      )}
    />
    <path
      d="M0-68C16-56 20-32 8-14-8-22-12-50 0-68Z"
      fill={linear([
        [0, "#dc7418"],
        [1, "#f7a22e"],
      ])}
    />
    <Gloss
      along={[
        [-28, -20],
        [-28, -44],
        [-16, -68],
      ]}
      width={3.6}
    />
  </g>
));

function ApricotTart(): VNode {
  return (
    <g>
      <WholeTart
        size={TART}
        filling={PISTACHIO_CREAM}
        finish={<BakedCream radius={TOP.halfWidth} colour={PISTACHIO_CREAM} cover={0.25} />}
      />
      {arrangeOn(inset(TOP, 52), 86).map(({ at }, index) => (
        <At at={at}>
          <Glow at={[4, 4]} rx={50} ry={24} colour={browning(0.8)} opacity={0.8} />
          <RoastedApricot turn={at[0] / 11 + leanOf(index) / 3} scale={0.9 + (index % 3) * 0.05} />
        </At>
      ))}
      {scatterOn(raised(inset(TOP, 14), 14), 52, "pistachios").map(({ at }, index) => (
        <PistachioNib
          at={at}
          shape={shapeOf(index)}
          turn={leanOf(index)}
          scale={0.75 + (index % 3) * 0.22}
        />
      ))}
    </g>
  );
}

export default function TarteAuxAbricots({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[550, 476]} scale={1.14}>
        <Plate radius={405} />
        <ApricotTart />
      </At>
      <abricot.Portion at={[160, 682]} palette={palette} scale={1.1} />
    </g>
  );
}
