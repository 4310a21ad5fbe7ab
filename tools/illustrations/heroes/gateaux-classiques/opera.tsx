import type { VNode } from "preact";
import { outlineOfSlab } from "../../forms/cakes/puff-stack";
import { At, Flat } from "../../kit/at";
import { LIGHT } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { linear } from "../../kit/paint";
import { Plate } from "../../kit/plate";
import { type Band, heightOf, Prism } from "../../kit/prism";
import { pathOf, raised, rectangular } from "../../kit/surface";

const SLAB = rectangular(315, 190, { turn: -22 });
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
/** The word Opéra, as a paper cone writes it. */
const SIGNATURE = [
  "M-128-78C-176-92-212-20-196 22-180 60-122 36-110-24-102-70-130-92-148-62-158-40-132-24-98-36",
  "M-78-26L-104 96M-82-6C-62-38-30-30-38 4-44 30-70 36-86 24",
  "M-60 30C-20 30 24 2 20-18 14-38-14-22-14 8-14 40 24 36 42 6L58-30C60-16 76-18 88-22 76 0 68 36 100 26",
  "M166-18C136-42 104 0 116 24 128 44 154 16 168-24 158 6 152 44 184 28 200 20 212 6 222-8",
  "M14-52L38-76",
].join("");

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
      <Prism outline={outlineOfSlab(SLAB)} bands={BANDS} waver={0.8} />
      <path d={pathOf(top)} fill={sheen} />
      <Flat at={top.at} turn={SLAB.turn} scale={1.22}>
        <path
          d={SIGNATURE}
          transform="translate(0 7)"
          fill="none"
          stroke="#140804"
          stroke-width={11}
        />
        <path d={SIGNATURE} fill="none" stroke="#96603c" stroke-width={9} />
        <path
          d={SIGNATURE}
          transform="translate(-1 -3)"
          fill="none"
          stroke="#e8c39c"
          stroke-width={3}
        />
      </Flat>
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
