import type { VNode } from "preact";
import { darken, LIGHT, mix } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Gloss } from "../../kit/light";
import { add, backToFront, cos, lerp, type Point, sample, sin, times } from "../../kit/maths";
import { lit, wallFill } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { arc, onEllipse, TILT } from "../../kit/projection";
import { Rosette } from "../../kit/rosette";
import { round, scatterOn } from "../../kit/surface";
import { Texture, type TextureName } from "../../kit/texture";
import { COLOURS } from "../../vocabulary/colours";
import { crumbOf } from "./baked";

export const SAVARIN = { radius: 232, width: 156, height: 122 };

const SLICES = 44;
/** The share of its height at which the dough rose out of its tin and stayed pale. */
const PALE_BAND = 0.24;

type SavarinRingProps = {
  colour: string;
  texture: TextureName;
  isGlazed: boolean;
  /** How much of its whipped cream is piped, from 0 to 1. */
  cream?: number;
};

/** One level slice of the ring. The angle runs from under its belly to 90 at its crest. */
function Slice({ angle, colour }: { angle: number; colour: string }): VNode {
  const level = (sin(angle) + 0.5) / 1.5;
  const edge = (side: number): string => {
    const radius = SAVARIN.radius + (side * SAVARIN.width * cos(angle)) / 2;
    return dot([0, -SAVARIN.height * level], radius, radius * TILT);
  };
  const paleness = Math.max(0, 1 - Math.abs(level - PALE_BAND) / 0.24);
  const tone = lit(mix(colour, crumbOf(colour), paleness * 0.7), Math.max(0, angle - 35) / 260);
  return <path d={edge(1) + edge(-1)} fill-rule="evenodd" fill={wallFill(tone)} />;
}

function Chantilly({ progress }: { progress: number }): VNode {
  const level: Point = [0, 8 - SAVARIN.height];
  const crown = times(9, (index) => ({ at: onEllipse(132, 10 + index * 40, add(level, [0, 14])) }));
  return (
    <g>
      <Disc at={add(level, [0, 8])} radius={172} fill={darken(COLOURS.blanc, 0.06)} />
      {backToFront(crown).map(({ at }) => (
        <Rosette at={at} scale={1.6} colour={COLOURS.blanc} />
      ))}
      <Rosette at={add(level, [0, -22])} scale={2.9 * progress} colour={COLOURS.blanc} />
    </g>
  );
}

/** A plump ring on the origin, without its shadow.  */
export function SavarinRing({ colour, texture, isGlazed, cream = 0 }: SavarinRingProps): VNode {
  const crest: Point = [0, -SAVARIN.height];
  const shoulder = add(crest, [0, 16]);
  const glints = scatterOn(round(SAVARIN.radius + 66, { at: shoulder, hole: 0.75 }), 90).map(
    ({ at }, index) => dot(at, 1.5 + (index % 3), 1.3),
  );
  return (
    <g>
      <Texture of={texture}>
        {sample(SLICES, (share) => (
          <Slice angle={lerp(-30, 84, share)} colour={colour} />
        ))}
      </Texture>
      {isGlazed && (
        <g>
          <path d={glints.join("")} fill={LIGHT} fill-opacity={0.6} />
          <Gloss along={arc(SAVARIN.radius + 42, 108, 168, shoulder)} width={9} opacity={0.75} />
          <Gloss along={arc(SAVARIN.radius + 40, 76, 100, shoulder)} width={6} opacity={0.6} />
          <Gloss along={arc(SAVARIN.radius + 14, 188, 240, crest)} width={6} opacity={0.7} />
          <Gloss along={arc(SAVARIN.radius - 14, -35, 25, crest)} width={6} opacity={0.6} />
        </g>
      )}
      {cream > 0 && <Chantilly progress={cream} />}
    </g>
  );
}
