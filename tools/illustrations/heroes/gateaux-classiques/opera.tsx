import type { VNode } from "preact";
import { At } from "../../kit/at";
import { LIGHT } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { linear } from "../../kit/paint";
import { Plate } from "../../kit/plate";
import { type Band, heightOf, Prism } from "../../kit/prism";
import { pathOf, planOf, raised, rectangular } from "../../kit/surface";
import motOpera from "../../toppings/finishes/mot-opera";

const SLAB = rectangular(282, 282, { turn: -22 });
const GLAZE = "#2f1710";
const JOCONDE: Band = { colour: "#b57d44", height: 28, texture: "sponge" };
const BUTTERCREAM: Band = { colour: "#e6c596", height: 23 };
const BANDS: Band[] = [
  { colour: GLAZE, height: 6 },
  JOCONDE,
  BUTTERCREAM,
  JOCONDE,
  { colour: "#4a2618", height: 25 },
  JOCONDE,
  BUTTERCREAM,
  { colour: GLAZE, height: 11 },
];

function OperaSlab(): VNode {
  const top = raised(SLAB, heightOf(BANDS));
  const sheen = linear(
    [
      [0.1, LIGHT, 0],
      [0.3, LIGHT, 0.2],
      [0.36, LIGHT, 0.04],
      [0.42, LIGHT, 0.1],
      [0.6, LIGHT, 0],
    ],
    20,
  );
  return (
    <g>
      <CastShadow d={pathOf(SLAB)} height={16} opacity={0.45} />
      <Prism outline={planOf(SLAB)} bands={BANDS} waver={0.8} />
      <path d={pathOf(top)} fill={sheen} />
      <motOpera.Over surface={top} progress={1} variant={0} />
    </g>
  );
}

export default function Opera(): VNode {
  return (
    <At at={[535, 500]}>
      <Plate radius={465} />
      <OperaSlab />
    </At>
  );
}
