import type { VNode } from "preact";
import { CutBiscuit, lieOf } from "../../forms/biscuits/cut/cut-biscuit";
import { faceOf, onFace } from "../../forms/biscuits/cut/cutout";
import { CinnamonStick } from "../../ingredients/spices/cinnamon";
import { At } from "../../kit/at";
import { browning, darken } from "../../kit/colour";
import { ORIGIN, times } from "../../kit/maths";
import { rectangle } from "../../kit/outlines";
import { polygon } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { Bow } from "../parts/bow";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { HOLLY_RED } from "./parts/festive-colours";

const SPECULOOS = { shape: "pinked", colour: browning(0.57), thickness: 13 } as const;
const STACK = { facing: -18, count: 8 };
const BAND = 11;

function Ribbon(): VNode {
  const top = lieOf({ facing: STACK.facing, thickness: STACK.count * SPECULOOS.thickness });
  const foot = { ...top, thickness: 0 };
  const front = [
    onFace(top, [-BAND, 66]),
    onFace(top, [BAND, 66]),
    onFace(foot, [BAND, 66]),
    onFace(foot, [-BAND, 66]),
  ];
  return (
    <g>
      <path d={polygon(front)} fill={darken(HOLLY_RED, 0.12)} />
      <path d={faceOf(top, [rectangle(BAND, 66)])} fill={HOLLY_RED} />
      <Bow at={onFace(top, ORIGIN)} colour={HOLLY_RED} scale={0.8} />
    </g>
  );
}

export default function Speculoos(): VNode {
  return (
    <g>
      <Plate at={[535, 485]} radius={465} />
      <CutBiscuit {...SPECULOOS} at={[775, 470]} scale={1.5} facing={40} />
      <At at={[425, 440]} scale={1.7}>
        {times(STACK.count, (storey) => (
          <CutBiscuit
            {...SPECULOOS}
            at={[(storey % 3) * 3 - 3, -storey * SPECULOOS.thickness]}
            facing={STACK.facing}
            thickness={11}
          />
        ))}
        <Ribbon />
      </At>
      <CutBiscuit {...SPECULOOS} at={[610, 590]} scale={1.6} facing={-10} tilt={0.66} />
      <LooseCrumbs at={[340, 600]} colour={SPECULOOS.colour} />
      <CinnamonStick at={[140, 665]} turn={30} />
      <CinnamonStick at={[135, 702]} turn={10} />
    </g>
  );
}
