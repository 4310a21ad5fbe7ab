import type { ComponentChildren, VNode } from "preact";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss } from "../../kit/light";
import { add, lerp, type Point, scaled, sin } from "../../kit/maths";
import { topFill } from "../../kit/paint";
import { blob, taper } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { Dipped } from "../../scenes/dipped";
import { HandMixer } from "../../utensils/hand-mixers";
import { type Tool, Wielding } from "../../utensils/tool";
import { Whisk } from "../../utensils/whisk";
import { points } from "../doughs/keyframes";
import { OPENING } from "./station";

export const WHISK: Tool = { art: <Whisk />, tip: [-366, 0] };

/** How high a tool is held to watch what falls from it. */
const LIFT = 250;
const SUNK: Point = [-8, 20];
const CLEAR_OF_THE_SURFACE = 0.15;
const COAT = blob(
  points(
    "-434 -16, -422 -56, -384 -62, -352 -54, -338 -22, -312 0, -300 32, -300 56, -366 64, -420 44",
  ),
);

/** The same tool, with its end covered. */
export function coated({ art, tip }: Tool, colour: string): Tool {
  return {
    tip,
    art: (
      <g>
        {art}
        <path d={COAT} transform="translate(2 4)" fill={darken(colour, 0.22)} />
        <path d={COAT} fill={topFill(colour)} />
        <Gloss along={points("-416 -10, -404 -40, -352 -44")} width={4} opacity={0.7} />
      </g>
    ),
  };
}

/** A whisk with some of the mixture caught between its wires. */
export function loadedWhisk(colour: string): Tool {
  const art = (
    <g>
      <path
        d="M-428 0C-428-44-396-66-356-60-330-30-290 10-250 38-290 60-320 78-356 78-404 78-428 40-428 0Z"
        fill={topFill(colour)}
      />
      {WHISK.art}
      <path d="M-431-6C-400 30-340 44-284 58-330 88-432 104-431-6Z" fill={colour} />
    </g>
  );
  return { ...WHISK, art };
}

type SunkProps = { at: Point; colour: string; radius?: number; children: ComponentChildren };

/** `Dipped` works in the picture's coordinates, and these gestures in the opening's. */
export function Plunged({ at, colour, radius = 72, children }: SunkProps): VNode {
  return (
    <At at={scaled(OPENING, -1)}>
      <Dipped at={add(at, OPENING)} radius={radius} colour={colour}>
        <At at={OPENING}>{children}</At>
      </Dipped>
    </At>
  );
}

export function raised(at: Point, lift: number): Point {
  return add(at, [0, -LIFT * lift]);
}

type WorkingProps = { tool: Tool; at: Point; colour: string /** From 0 to 1. */; lift?: number };

/** The right hand works a tool in a mixture from the wrist, or holds it above. */
export function Working({ tool, at, colour, lift = 0 }: WorkingProps): VNode {
  const slant = lerp(-38 - at[0] / 22, -12, lift);
  const hand = (
    <Wielding tool={tool} on={add(raised(at, lift), scaled(SUNK, 1 - lift))} slant={slant} />
  );
  if (lift > CLEAR_OF_THE_SURFACE) return hand;
  return (
    <Plunged at={at} colour={colour}>
      {hand}
    </Plunged>
  );
}

/** The flicker around wires that spin too fast to be seen. */
export function Whirl({ at, swirl, radius }: { at: Point; swirl: number; radius: number }): VNode {
  const streaks = [18, 44, 70].map((height) => {
    const start = 30 + 50 * sin(swirl * 3 + height * 5);
    return taper(arc(radius, start - 40, start + 120, add(at, [0, -height])), 6);
  });
  return <path d={streaks.join("")} fill="#ffffff" fill-opacity={0.8} />;
}

type BeatingProps = { at: Point; colour: string; enamel: string; swirl: number };

export function Beating({ at, colour, enamel, swirl }: BeatingProps): VNode {
  return (
    <g>
      <Plunged at={at} colour={colour} radius={96}>
        <HandMixer on={add(at, [-8, 36])} enamel={enamel} />
      </Plunged>
      <Whirl at={add(at, [12, 0])} swirl={swirl} radius={92} />
    </g>
  );
}

/** A point on a figure of eight that lies on its side. */
export function onEight(reach: number, degrees: number, centre: Point): Point {
  return add(centre, [reach * sin(degrees), reach * 0.3 * sin(degrees * 2)]);
}
