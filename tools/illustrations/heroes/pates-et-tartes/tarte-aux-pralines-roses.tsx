import type { VNode } from "preact";
import type { ShellSize } from "../../forms/tarts/tart-shell";
import { TART } from "../../forms/tarts/tarte";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { Plate } from "../../kit/plate";
import { leanOf } from "../../kit/variants";
import { Almond } from "../../toppings/nuts/almond";
import { PinkPraline } from "../../toppings/sweets/sugar";
import { Helping, Opened } from "../parts/cutaway";
import { filledTart, fillingTop, throughFilling } from "./parts/filled-tart";
import { SunkenNuts } from "./parts/sunken-nuts";

const PRALINE_CREAM = "#d82548";
const SIZE: ShellSize = { ...TART, height: 58 };
const LOOSE: Point[] = [
  [620, 620],
  [692, 646],
  [614, 674],
];

const PRALINE_TART = filledTart({
  size: SIZE,
  crust: browning(0.36),
  filling: PRALINE_CREAM,
  finish: (
    <SunkenNuts
      radius={fillingTop(SIZE).halfWidth}
      colour={PRALINE_CREAM}
      nut="#ec5468"
      count={60}
    />
  ),
  inside: (
    <g>
      {throughFilling(SIZE, 6).map((at, index) => (
        <Almond at={at} shape={index} turn={leanOf(index)} scale={0.42} blanched />
      ))}
    </g>
  ),
});

export default function TarteAuxPralinesRoses(): VNode {
  return (
    <g>
      <At at={[625, 336]}>
        <Plate radius={395} />
        <Opened pastry={PRALINE_TART} cuts={[56, 100]} />
      </At>
      <Plate at={[275, 622]} radius={240} />
      <At at={[100, 630]} scale={1.05}>
        <Helping pastry={PRALINE_TART} cuts={[-26, 16]} />
      </At>
      {LOOSE.map((at, shape) => (
        <At at={at}>
          <Shadow at={[0, 15]} rx={30} ry={13} />
          <PinkPraline shape={shape} turn={leanOf(shape)} />
        </At>
      ))}
    </g>
  );
}
