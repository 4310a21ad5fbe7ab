import type { VNode } from "preact";
import { EasterEgg, HalfEgg } from "../../forms/sweets/easter-egg";
import { At, stamp } from "../../kit/at";
import { warmed } from "../../kit/paint";
import { Plate } from "../../kit/plate";
import { COLOURS } from "../../vocabulary/colours";
import { Bow, satinFill } from "../parts/bow";

const CHOCOLATE = warmed(COLOURS["chocolat noir"], 0.04);

/** Tied round the waist of an egg that stands on the origin. */
const Ribbon = stamp(({ colour }: { colour: string }) => (
  <g>
    <path d="M-99-142Q0-92 99-142L101-116Q0-64-101-116Z" fill={satinFill(colour)} />
    <Bow at={[-8, -104]} colour={colour} />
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
      <HalfEgg at={[280, 585]} colour={CHOCOLATE} turn={-8} scale={0.82} />
      <At at={[540, 640]} scale={1.85}>
        <EasterEgg colour={CHOCOLATE} />
        <Ribbon colour="#d9607a" />
      </At>
    </g>
  );
}
