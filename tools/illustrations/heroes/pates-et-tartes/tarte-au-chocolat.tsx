import type { VNode } from "preact";
import { TART } from "../../forms/tarts/tarte";
import { At } from "../../kit/at";
import { linear } from "../../kit/paint";
import { Plate } from "../../kit/plate";
import { inset, scatterOn } from "../../kit/surface";
import { shapeOf } from "../../kit/variants";
import { MirrorShine } from "../../toppings/finishes/miroir";
import { PearlSugar } from "../../toppings/sweets/sugar";
import { type Cuts, clearOf, Opened } from "../parts/cutaway";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { filledTart, fillingTop, GOLDEN_CRUST } from "./parts/filled-tart";

const GANACHE = "#3d1f14";
const GAP: Cuts = [48, 104];
const TOP = fillingTop(TART);

const CHOCOLATE_TART = filledTart({
  size: TART,
  filling: GANACHE,
  finish: <MirrorShine radius={TOP.halfWidth} />,
  inside: (
    <rect
      y={TOP.at[1]}
      width={TART.radius}
      height={TART.height}
      fill={linear(
        [
          [0, "#9a6a50"],
          [0.05, "#5c3220"],
          [1, GANACHE],
        ],
        90,
      )}
    />
  ),
});

export function ChocolateTart(): VNode {
  const salt = clearOf(GAP, scatterOn({ ...inset(TOP, 10), hole: 0.82 }, 70, "salt", 0.7), 0.04);
  return (
    <g>
      <Opened pastry={CHOCOLATE_TART} cuts={GAP} />
      {salt.map(({ at }, index) => (
        <PearlSugar at={at} shape={shapeOf(index)} scale={0.2 + (index % 4) * 0.08} />
      ))}
    </g>
  );
}

export default function TarteAuChocolat(): VNode {
  return (
    <At at={[535, 462]} scale={1.15}>
      <Plate radius={410} />
      <ChocolateTart />
      <LooseCrumbs at={[60, 128]} colour={GOLDEN_CRUST} scale={0.8} />
    </At>
  );
}
