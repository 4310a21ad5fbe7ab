import type { VNode } from "preact";
import { At } from "../kit/at";
import { dim } from "../kit/colour";
import { Hand } from "../kit/hand";
import { Gloss } from "../kit/light";
import type { Point } from "../kit/maths";
import { metalFill } from "../kit/paint";
import { enamelFill } from "../places/enamel";
import { SteelWire } from "./steel-wire";

const BEATER =
  "M0-250V10M0-128C-58-120-52 10 0 10S58-120 0-128M0-128C-22-116-20 10 0 10S22-116 0-128";
const MOTOR =
  "M-96-270C-104-330-60-356 10-356H190C240-356 250-320 248-280Q246-240 210-240H-62Q-92-240-96-270Z";
const VENTS = "M150-318V-284M170-318V-284M190-318V-284M210-318V-284";

type Props = { on: Point; enamel: string };

/** A right hand holding an electric beater, the ends of its whisks at `on`. */
export function HandMixer({ on, enamel }: Props): VNode {
  return (
    <At at={on} turn={20} scale={0.86}>
      {[-38, 42].map((x) => (
        <At at={[x, 0]}>
          <SteelWire d={BEATER} width={8} />
          <rect x={-13} y={-246} width={26} height={30} rx={6} fill={metalFill()} />
        </At>
      ))}
      <path
        d="M-40-340Q-44-440 10-440M222-340Q240-440 190-440"
        fill="none"
        stroke={dim(enamel, 0.12)}
        stroke-width={42}
      />
      <path d={MOTOR} fill={enamelFill(enamel, 90)} />
      <rect x={-94} y={-268} width={340} height={14} rx={7} fill={metalFill()} />
      <path d={VENTS} stroke={dim(enamel, 0.55)} stroke-width={7} />
      <circle cx={-20} cy={-306} r={21} fill={metalFill(undefined, 40)} />
      <Gloss
        along={[
          [-78, -310],
          [-40, -340],
          [40, -344],
          [130, -343],
        ]}
        width={6}
        opacity={0.55}
      />
      <Hand pose="grip" at={[118, -440]} turn={-14} scale={0.96}>
        <rect
          x={-126}
          y={-22}
          width={216}
          height={44}
          rx={20}
          transform="rotate(14)"
          fill={enamelFill(enamel, 90)}
        />
      </Hand>
    </At>
  );
}

const BLENDER_LEAN = 14;
const BELL = "M-14-70C-20-46-56-44-58 6H58C56-44 20-46 14-70Z";
const BARREL =
  "M-22-210C-26-250-46-250-46-290V-450Q-46-484 0-484T46-450V-290C46-250 26-250 22-210Z";

/** A right hand holding a stick blender, its bell at `on`. */
export function StickBlender({ on, enamel }: Props): VNode {
  return (
    <At at={on} turn={BLENDER_LEAN} scale={0.84}>
      <rect x={-15} y={-220} width={30} height={160} fill={metalFill()} />
      <path d={BELL} fill={metalFill()} />
      <Hand pose="fist" at={[8, -372]} turn={-BLENDER_LEAN}>
        <At turn={BLENDER_LEAN}>
          <At at={[-8, 372]}>
            <path d={BARREL} fill={enamelFill(enamel)} />
            <rect x={-44} y={-280} width={88} height={12} rx={4} fill={metalFill()} />
          </At>
        </At>
      </Hand>
    </At>
  );
}
