import type { VNode } from "preact";
import { CutBiscuit, lieOf } from "../../forms/biscuits/cut/cut-biscuit";
import { faceOf, onFace } from "../../forms/biscuits/cut/cutout";
import { CinnamonStick } from "../../ingredients/spices/cinnamon";
import { At } from "../../kit/at";
import { browning, darken } from "../../kit/colour";
import { Gloss, Shadow } from "../../kit/light";
import { times } from "../../kit/maths";
import { rectangle } from "../../kit/outlines";
import { ballFill } from "../../kit/paint";
import { dot, polygon } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { HOLLY_RED } from "./parts/festive-colours";

const SPECULOOS = { shape: "pinked", colour: browning(0.57), thickness: 13 } as const;
const STACK = { facing: -18, count: 8 };
const BAND = 11;
const LOOP = "M0 0C-22-44-74-50-66-18-62 0-26 4 0 0Z";
const INSIDE_LOOP = "M-6-2C-26-22-56-28-56-14-52-4-26 0-6-2Z";
const TAIL = "M0-4C-22 0-36 12-58 16l12 5-3 11C-26 26-16 10 2 5Z";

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
      {[false, true].map((mirror) => (
        <At at={onFace(top, [0, 0])} mirror={mirror} turn={-8} scale={0.85}>
          <Shadow at={[-30, 4]} rx={32} opacity={0.3} />
          <path d={TAIL} fill={HOLLY_RED} />
          <path d={LOOP} fill={ballFill(HOLLY_RED)} />
          <path d={INSIDE_LOOP} fill={darken(HOLLY_RED, 0.4)} />
          <Gloss
            along={[
              [-18, -22],
              [-38, -33],
              [-58, -32],
            ]}
            width={2}
            opacity={0.45}
          />
          <path d={dot([0, -1], 10)} fill={ballFill(HOLLY_RED)} />
        </At>
      ))}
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
