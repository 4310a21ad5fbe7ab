import type { ComponentChildren, VNode } from "preact";
import { mix } from "../../kit/colour";
import { Gloss } from "../../kit/light";
import { add, cos, lerp, type Point, sample, sin } from "../../kit/maths";
import { lit, wallFill } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { arc, TILT } from "../../kit/projection";
import { clipAbove, round } from "../../kit/surface";
import { Texture, type TextureName } from "../../kit/texture";
import { crumbOf } from "./baked";

export const RING = { radius: 222, width: 172, height: 140 };

const SLICES = 44;
/** The share of its height at which the dough rose out of its tin and stayed pale. */
const PALE_BAND = 0.24;

type SavarinRingProps = {
  colour: string;
  texture: TextureName;
  isGlazed: boolean;
  children?: ComponentChildren;
};

/** One level slice of the ring. The angle runs from under its belly to 90 at its crest. */
function Slice({ angle, colour }: { angle: number; colour: string }): VNode {
  const level = (sin(angle) + 0.5) / 1.5;
  const edge = (side: number): string => {
    const radius = RING.radius + (side * RING.width * cos(angle)) / 2;
    return dot([0, -RING.height * level], radius, radius * TILT);
  };
  const paleness = Math.max(0, 1 - Math.abs(level - PALE_BAND) / 0.24);
  const tone = lit(mix(colour, crumbOf(colour), paleness * 0.7), Math.max(0, angle - 35) / 260);
  return <path d={edge(1) + edge(-1)} fill-rule="evenodd" fill={wallFill(tone)} />;
}

/** A plump ring on the origin, without its shadow. Its children stand in its hollow. */
export function SavarinRing({ colour, texture, isGlazed, children }: SavarinRingProps): VNode {
  const crest: Point = [0, -RING.height];
  const shoulder = add(crest, [0, 16]);
  return (
    <g>
      <Texture of={texture}>
        {sample(SLICES, (share) => (
          <Slice angle={lerp(-30, 84, share)} colour={colour} />
        ))}
      </Texture>
      {isGlazed && (
        <g>
          <Gloss along={arc(RING.radius + 42, 108, 168, shoulder)} width={9} opacity={0.75} />
          <Gloss along={arc(RING.radius + 40, 76, 100, shoulder)} width={6} opacity={0.6} />
          <Gloss along={arc(RING.radius + 14, 188, 240, crest)} width={6} opacity={0.7} />
          <Gloss along={arc(RING.radius - 14, -35, 25, crest)} width={6} opacity={0.6} />
        </g>
      )}
      <g clip-path={clipAbove(round(RING.radius - 48, { at: crest }))}>{children}</g>
    </g>
  );
}
