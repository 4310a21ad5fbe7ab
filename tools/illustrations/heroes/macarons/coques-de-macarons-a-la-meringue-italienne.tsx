import type { VNode } from "preact";
import { colourLayer } from "../../forms/layers";
import { RisenShell, UpturnedShell } from "../../forms/macarons/coques";
import sirop from "../../forms/mixtures/sirop";
import { At } from "../../kit/at";
import { Rack } from "../../kit/boards";
import { Gloss } from "../../kit/light";
import { type Point, times } from "../../kit/maths";
import { arc } from "../../kit/projection";
import casserole from "../../places/casserole";
import { Filled } from "../../places/filled";
import type { HeroProps } from "../hero";
import { FLAVOURS } from "./parts/flavours";

const { shell } = FLAVOURS.vanilla;
const SCALE = 1.3;
const STACK = times(5, (level): Point => [690 + (level % 2) * 12, 490 - level * 54]);
const LOOSE: Point[] = [
  [400, 500],
  [290, 632],
];

export default function CoquesALaMeringueItalienne({ palette }: HeroProps): VNode {
  const level = casserole.surfaceAt(0.6);
  return (
    <g>
      <At at={[340, 290]} scale={0.48}>
        <Filled vessel={casserole} palette={palette}>
          <sirop.Fill layers={[colourLayer("blanc cru")]} surface={level} />
        </Filled>
      </At>
      <Rack at={[520, 548]} halfWidth={410} halfDepth={310} />
      {[...STACK, ...LOOSE].map((at) => (
        <At at={at} scale={SCALE}>
          <RisenShell colour={shell} />
          <Gloss along={arc(74, 165, 245, [0, -32])} width={4} opacity={0.7} />
        </At>
      ))}
      <At at={[580, 640]} scale={SCALE}>
        <UpturnedShell colour={shell} />
      </At>
    </g>
  );
}
