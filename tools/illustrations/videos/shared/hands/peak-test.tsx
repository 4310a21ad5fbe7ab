import type { VNode } from "preact";
import { darken } from "../../../kit/colour";
import { Gloss, Volume } from "../../../kit/light";
import { along, lerp, type Point, sample, sin } from "../../../kit/maths";
import { patch, taper } from "../../../kit/paths";
import { type Tool, Wielding } from "../../../utensils/tool";
import type { FrameProps } from "../../gesture";
import { morph } from "../motion/keyframes";
import { points, route } from "../motion/lines";
import { phase } from "../motion/timing";
import { CloseUp } from "../sets/close-up";
import { Cue } from "../signs/arrows";
import { Tick } from "../signs/badges";
import { carrying } from "./loaded-tools";

// Each edge runs from the tool to the point, which is first drawn out straight, then droops.
const STRAIGHT = {
  upper: points("-335 -74, -385 -84, -440 -66, -490 -38, -535 -19, -575 -7, -610 0"),
  lower: points("-335 74, -380 84, -428 66, -470 38, -520 17, -570 6, -610 0"),
};
const DROOPING = {
  upper: points("-335 -74, -390 -88, -460 -74, -530 -48, -578 -4, -586 48, -558 92"),
  lower: points("-335 74, -380 84, -428 64, -470 34, -516 24, -550 48, -558 92"),
};
const ROOT = -335;
const HEM = points("-335 74, -318 52, -340 30, -312 4, -338 -22, -316 -50, -335 -74");

type Props = FrameProps & {
  tool: Tool;
  colour: string;
  shine: number;
  /** Shortens and thins the point, for a firmer mixture. */
  size?: Point;
  children?: VNode;
};

/** The tool is turned upwards, and the point of what clings to it bends over. */
export function PeakTest({
  time,
  palette,
  tool,
  colour,
  shine,
  size = [1, 1],
  children,
}: Props): VNode {
  const turned = phase(time, 0, 0.45);
  const droop = phase(time, 0.25, 0.6) + 0.08 * sin(time * 1300) * turned * (1 - time);
  const fitted = (edge: Point[]): Point[] =>
    edge.map(([x, y]) => [lerp(ROOT, x, size[0]), y * size[1]]);
  const upper = fitted(morph(STRAIGHT.upper, DROOPING.upper, droop));
  const lower = fitted(morph(STRAIGHT.lower, DROOPING.lower, droop));
  const ridges = [0.3, 0.56, 0.8].map((across) => taper(morph(upper, lower, across), 6)).join("");
  const crest = morph(upper, lower, 0.14);
  const peak = (
    <g>
      <Volume depth={11} shade={darken(colour, 0.32)}>
        <path d={patch(upper, lower.toReversed(), fitted(HEM))} fill={colour} />
        <path d={ridges} fill={darken(colour, 0.18)} fill-opacity={0.45} />
      </Volume>
      <Gloss along={sample(5, (share) => along(crest, lerp(1, 5, share) / 6))} opacity={shine} />
      <Gloss along={morph(upper, lower, 0.42)} width={4} opacity={shine} />
    </g>
  );
  return (
    <CloseUp palette={palette}>
      <Wielding
        tool={carrying(tool, peak)}
        on={[lerp(-120, -70, turned), lerp(90, -30, turned)]}
        slant={lerp(-24, 32, turned)}
        scale={1.45}
      />
      <Cue time={time} from={0} to={0.5} path={route([-440, 150], [-420, -120])} />
      <Tick at={[-390, 170]} shown={phase(time, 0.55, 0.68)} />
      {children}
    </CloseUp>
  );
}
