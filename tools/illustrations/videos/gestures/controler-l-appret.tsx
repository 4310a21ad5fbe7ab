import type { ComponentChildren, VNode } from "preact";
import { ARROW_RED, Arrow } from "../../kit/arrow";
import { At } from "../../kit/at";
import { Tray } from "../../kit/boards";
import { darken } from "../../kit/colour";
import { Hand } from "../../kit/hand";
import { Glow, Shadow } from "../../kit/light";
import { add, lerp, type Point, polar, sin } from "../../kit/maths";
import { blob } from "../../kit/paths";
import type { FrameProps, Gesture } from "../gesture";
import { DOUGH, FLOUR } from "../shared/colours";
import { placeAt, valueAt } from "../shared/motion/keyframes";
import { points, route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { Tag } from "../shared/signs/badges";
import { dome, Lump } from "../shared/solids/lump";

const [SHAPED, RISEN] = [150, 215];
const BEHIND = points("-310 -110, 310 -110");
const FRONT: Point = [0, 100];
/** On the side of the front bun. */
const DENT: Point = [96, -84];

type BunProps = { radius: number; sway?: number; children?: ComponentChildren };

function Bun({ radius, sway = 0, children }: BunProps): VNode {
  const outline = dome(radius, radius * 1.5 - 100).map(
    ([x, y]): Point => [x - sway * Math.min(0, y), y],
  );
  return (
    <g>
      <Shadow rx={radius * 0.95} ry={radius * 0.42} />
      <Lump outline={outline}>{children}</Lump>
    </g>
  );
}

function Batch({ children, ...bun }: BunProps): VNode {
  return (
    <g>
      <Tray halfWidth={500} halfDepth={440} lined={false} />
      {BEHIND.map((at) => (
        <At at={at} scale={0.74}>
          <Bun {...bun} />
        </At>
      ))}
      <At at={FRONT}>
        <Bun {...bun}>{children}</Bun>
      </At>
    </g>
  );
}

/** A dotted line keeps the size that the dough started from. */
function Rising({ time, palette }: FrameProps): VNode {
  return (
    <Worktop palette={palette} at={[540, 490]}>
      <Batch radius={lerp(SHAPED, RISEN, phase(time, 0.05, 0.95))} />
      <At at={FRONT}>
        <path
          d={blob(dome(SHAPED, SHAPED * 1.5 - 100))}
          fill="none"
          stroke={ARROW_RED}
          stroke-width={5}
          stroke-dasharray="4 14"
        />
        {[-140, -90, -40].map((angle) => (
          <Cue time={time} from={0} to={1.1} path={route(polar(160, angle), polar(250, angle))} />
        ))}
      </At>
      <Tag text="24-27 °C" at={[0, -330]} />
    </Worktop>
  );
}

function Shaking({ time, palette }: FrameProps): VNode {
  const strength = sin(time * 180);
  return (
    <Worktop palette={palette} at={[540, 490]} scale={0.86}>
      <At at={[-60 + 22 * strength * sin(time * 1080), 0]}>
        <Batch radius={RISEN} sway={0.13 * strength * sin(time * 1080 - 110)} />
        <Hand pose="pinch" at={[496, 110]} turn={20} />
      </At>
      <Arrow along={route([-170, -380], [50, -380])} bothWays />
    </Worktop>
  );
}

function Dent({ depth }: { depth: number }): VNode {
  return (
    <At at={DENT} scale={lerp(0.55, 1.2, depth)} turn={-20}>
      <Glow rx={80} ry={66} colour={darken(DOUGH, 0.22)} opacity={depth * 0.8} />
      <Glow at={[4, 22]} rx={46} ry={26} opacity={Math.sqrt(depth) * 0.9} />
      <Glow
        at={[-2, -6]}
        rx={44}
        ry={34}
        colour={darken(DOUGH, 0.36)}
        opacity={Math.sqrt(depth) * 0.9}
      />
    </At>
  );
}

/** The print comes back slowly, and never quite goes. */
function Poking({ time, palette }: FrameProps): VNode {
  const finger = placeAt(time, {
    0: [150, -130],
    0.14: [22, -18],
    0.24: [-4, 12],
    0.32: [-4, 12],
    0.5: [460, -260],
  });
  return (
    <Worktop palette={palette} at={[430, 430]} scale={1.45}>
      <Batch radius={RISEN}>
        <Dent depth={valueAt(time, { 0.13: 0, 0.24: 1, 0.44: 1, 0.95: 0.25 })} />
      </Batch>
      <At at={add(FRONT, DENT)}>
        <Hand pose="point" at={finger} />
        <Glow at={add(finger, [4, -12])} rx={19} ry={22} colour={FLOUR} opacity={0.95} />
        <Cue time={time} from={0} to={0.32} path={route([0, -170], [-56, -76])} />
        <Cue time={time} from={0.46} to={1} path={route([34, -40], [86, -110])} />
      </At>
    </Worktop>
  );
}

const Frame = inShots({ 0: Rising, 0.3: Shaking, 0.53: Poking });

export default { seconds: 6, posterTime: 0.65, Frame } satisfies Gesture;
