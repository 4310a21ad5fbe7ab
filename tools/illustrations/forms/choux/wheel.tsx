import type { VNode } from "preact";
import { Flat, stamp } from "../../kit/at";
import { browning, darken, SHADOW } from "../../kit/colour";
import { Cord } from "../../kit/cord";
import { Disc } from "../../kit/cylinder";
import { Gloss, Glow, Soft } from "../../kit/light";
import { backToFront, cos, lerp, ORIGIN, type Point, sample, sin, times } from "../../kit/maths";
import { linear, lit } from "../../kit/paint";
import { curve, dot, patch, taper, wobble } from "../../kit/paths";
import { arc, onEllipse } from "../../kit/projection";
import { round, type Surface } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { ChouxRing } from "./paste-cord";

// The parts of a Paris-Brest, each lying around the origin.

/** To the middle of the cord. */
export const WHEEL_RADIUS = 250;
export const WHEEL_THICKNESS = 128;
export const RAW_CORD = 56;
const BASE_HEIGHT = 58;
export const LID_LEVEL = 128;
export const LID_THICKNESS = 114;

const VOLUTES = 15;
const RIDGES = 7;

/** The back of a ring that lies at this height, for almonds and sugar. */
export function backOf(level: number): Surface {
  return round(WHEEL_RADIUS + 52, {
    at: [0, -level - 52],
    halfDepth: WHEEL_RADIUS + 84,
    hole: 0.62,
  });
}

export function WheelShadow(): VNode {
  return (
    <Soft blur={12} margin={0.5}>
      <Disc
        at={[12, 6]}
        radius={WHEEL_RADIUS + 12}
        stroke={SHADOW}
        stroke-opacity={0.42}
        stroke-width={74}
      />
    </Soft>
  );
}

/** The lower part, sawn level, with the trough that the steam left in it. */
export function WheelBase({ colour }: { colour: string }): VNode {
  const band = (width: number, paint: string, drop = 0): VNode => (
    <Flat at={[0, drop - BASE_HEIGHT]}>
      <path
        d={dot(ORIGIN, WHEEL_RADIUS + width / 2) + dot(ORIGIN, WHEEL_RADIUS - width / 2)}
        fill={paint}
        fill-rule="evenodd"
      />
    </Flat>
  );
  return (
    <g>
      <ChouxRing colour={colour} radius={WHEEL_RADIUS + 8} thickness={112} />
      <Texture of="sponge">
        {band(124, colour)}
        {band(112, browning(0.1))}
        {band(74, browning(0.42))}
        {band(52, browning(0.26), 5)}
      </Texture>
    </g>
  );
}

/** One tall loop of cream from a star nozzle, standing on the origin: 140 wide. */
const Volute = stamp(({ colour }: { colour: string }) => {
  const seam = (across: number): Point[] =>
    sample(9, (share): Point => {
      const girth = 70 * Math.sqrt(sin(lerp(4, 176, share))) * sin(across * 90);
      return [girth + 9 * cos(share * 180), lerp(32, -84, share) + girth * 0.12];
    });
  const flank = (shade: number): string =>
    linear(
      [
        [0.28, darken(colour, shade + 0.2)],
        [0.58, darken(lit(colour, 0.3), shade)],
        [1, darken(colour, shade + 0.1)],
      ],
      90,
    );
  return (
    <g>
      <Glow at={[4, 14]} rx={74} ry={30} colour={darken(colour, 0.6)} opacity={0.7} />
      {times(RIDGES, (index) => {
        const across = (part: number): Point[] => seam(lerp(-1, 1, (index + part) / RIDGES));
        const away = (index / RIDGES) * 0.1;
        return (
          <g>
            <path d={patch(across(0), across(1).toReversed())} fill={flank(away + 0.17)} />
            <path d={patch(across(0), across(0.55).toReversed())} fill={flank(away)} />
            <path d={taper(across(0.52), 2.6)} fill={lit(colour, 0.6)} fill-opacity={0.8} />
          </g>
        );
      })}
    </g>
  );
});

type CreamProps = { colour: string; progress?: number };

/** The cook starts on the left and works round the front. */
export function creamAt(progress: number): Point {
  return onEllipse(WHEEL_RADIUS + 4, 230 - progress * 360, [0, -BASE_HEIGHT]);
}

export function Volutes({ colour, progress = 1 }: CreamProps): VNode {
  const loops = times(Math.ceil(VOLUTES * progress), (index) => ({ at: creamAt(index / VOLUTES) }));
  return (
    <g>
      {backToFront(loops).map(({ at }) => (
        <Volute at={at} colour={colour} />
      ))}
    </g>
  );
}

const CORD_LEVEL: Point = [0, -BASE_HEIGHT - 4];

function roundTheTrough(progress: number): Point[] {
  return arc(WHEEL_RADIUS, 230, 230 - progress * 360, CORD_LEVEL);
}

export function CreamCord({ colour, progress = 1 }: CreamProps): VNode {
  return <Cord d={curve(roundTheTrough(progress))} width={50} colour={lit(colour, 0.2)} />;
}

/** Too runny to stand in loops, it lies along the cord of cream. */
export function PralineThread({ colour, progress = 1 }: CreamProps): VNode {
  const thread = wobble(roundTheTrough(progress), 2);
  return (
    <g>
      <path d={curve(thread)} fill="none" stroke={darken(colour, 0.22)} stroke-width={17} />
      <Gloss along={thread.slice(4, 11)} width={3} />
    </g>
  );
}
