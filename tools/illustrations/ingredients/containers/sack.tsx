import type { ComponentChildren, VNode } from "preact";
import { At } from "../../kit/at";
import { darken, LIGHT, SHADOW } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { add, type Point } from "../../kit/maths";
import { glazeFill, lit } from "../../kit/paint";
import { patch, taper, wobble } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { Texture } from "../../kit/texture";
import { PowderCone, Spill } from "../powder-cone";
import { StandingShadow } from "./pot";

const BODY =
  "M-64-126C-74-90-84-44-79-8-81 2-88 12-78 17-40 38 40 38 76 17 88 12 81 2 79-8 84-44 74-92 64-126Z";
const CREASES: Point[][] = [
  [
    [-76, 12],
    [-60, -8],
    [-56, -50],
  ],
  [
    [74, 12],
    [56, -10],
    [54, -62],
  ],
  [
    [-50, -88],
    [-56, -70],
    [-66, -48],
  ],
  [
    [36, -80],
    [44, -62],
    [44, -40],
  ],
  [
    [-52, 20],
    [-10, 22],
    [40, 18],
  ],
];
const MOUTH: Point = [0, -140];

function cuffEdge(radius: number, drop: number): Point[] {
  return wobble(arc(radius, -8, 188, add(MOUTH, [0, drop])), 1.8, drop);
}

type Props = {
  cloth: string;
  flour: string;
  /** Printed on its front, centred on the origin. */
  children: ComponentChildren;
};

/** An open sack with its top rolled down, full of flour. */
export function Sack({ cloth, flour, children }: Props): VNode {
  const creases = CREASES.map((crease) => taper(crease, 6)).join("");
  return (
    <g>
      <StandingShadow radius={84} height={150} />
      <Texture of="dough">
        <path d={BODY} fill={glazeFill(cloth)} />
      </Texture>
      <path d={creases} fill={SHADOW} fill-opacity={0.15} />
      <path d={creases} transform="translate(-4 -2)" fill={LIGHT} fill-opacity={0.2} />
      <At at={[-4, -26]}>{children}</At>
      <path d={taper(cuffEdge(70, 30), 16)} fill={SHADOW} fill-opacity={0.22} />
      <Disc
        at={MOUTH}
        radius={68}
        fill={darken(cloth, 0.3)}
        stroke={lit(cloth, 0.3)}
        stroke-width={9}
      />
      <PowderCone at={add(MOUTH, [0, 7])} colour={flour} radius={64} height={66} />
      <path
        d={patch(cuffEdge(70, 0), cuffEdge(77, 22).toReversed())}
        fill={glazeFill(lit(cloth, 0.2))}
        stroke={glazeFill(lit(cloth, 0.2))}
        stroke-width={6}
      />
      <path d={taper(cuffEdge(70, 1), 5)} fill={lit(cloth, 0.6)} />
      <path d={taper(cuffEdge(74, 13).slice(1, 10), 3)} fill={SHADOW} fill-opacity={0.16} />
      <Spill at={[76, 30]} colour={flour} radius={36} />
    </g>
  );
}
