import type { VNode } from "preact";
import { EasterEgg, EggShell } from "../../forms/sweets/easter-egg";
import { warmed } from "../../forms/sweets/sweet";
import { At, stamp } from "../../kit/at";
import { darken, lighten, SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { ballFill, linear } from "../../kit/paint";
import { Plate } from "../../kit/plate";
import { evenly } from "../../kit/shading";
import { COLOURS } from "../../vocabulary/colours";

const CHOCOLATE = warmed(COLOURS["chocolat noir"], 0.04);

function satinFill(colour: string): string {
  return linear(
    evenly(darken(colour, 0.2), lighten(colour, 0.4), colour, darken(colour, 0.26)),
    10,
  );
}

/** Tied round the waist of an egg that stands on the origin. */
const Ribbon = stamp(({ colour }: { colour: string }) => (
  <g>
    <path d="M-99-142Q0-92 99-142L101-116Q0-64-101-116Z" fill={satinFill(colour)} />
    <At at={[-8, -104]}>
      <Glow at={[4, 10]} rx={74} ry={34} colour={SHADOW} opacity={0.6} />
      {[false, true].map((mirror) => (
        <At mirror={mirror} turn={mirror ? 6 : -2}>
          <path
            d="M8 0C22 18 30 36 48 54L32 52 28 68C12 48 6 26-4 6Z"
            fill={satinFill(darken(colour, 0.08))}
          />
          <path
            d="M4-7C22-34 58-44 64-24 68-8 66 10 54 14 38 18 18 10 4 6Z"
            fill={satinFill(colour)}
          />
          <path d="M8 1C26-6 52-6 58 6 46 14 24 8 8 1Z" fill={darken(colour, 0.4)} />
        </At>
      ))}
      <rect x={-11} y={-12} width={22} height={24} rx={8} fill={ballFill(colour)} />
    </At>
  </g>
));

export default function OeufsDePaques(): VNode {
  return (
    <g>
      <Plate at={[540, 560]} radius={440} />
      <At at={[790, 560]} scale={1.3}>
        <EasterEgg colour={CHOCOLATE} />
        <Ribbon colour="#e6b84c" />
      </At>
      <EggShell at={[280, 585]} colour={CHOCOLATE} turn={-8} scale={0.82} />
      <At at={[540, 640]} scale={1.85}>
        <EasterEgg colour={CHOCOLATE} />
        <Ribbon colour="#d9607a" />
      </At>
    </g>
  );
}
