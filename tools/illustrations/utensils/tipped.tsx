import type { ComponentChildren, VNode } from "preact";
import { At } from "../kit/at";
import { dim, lighten } from "../kit/colour";
import { roundWall } from "../kit/cylinder";
import { Hand } from "../kit/hand";
import { Gloss } from "../kit/light";
import type { Point } from "../kit/maths";
import { clip, linear, metalFill, STEEL, topFill } from "../kit/paint";
import { dot } from "../kit/paths";
import { enamelFill } from "../places/enamel";
import { GlovedHand } from "./gloved-hand";
import { COPPER, PanHandle } from "./pan-handle";
import { SteelWire } from "./steel-wire";

// Each is drawn upright around the middle of its opening, then tipped about its left lip.

const RADIUS = 130;
const TIP = -30;
const OPENING = dot([0, 0], RADIUS, RADIUS / 2);
/** What is left inside has run to the lip. */
const CONTENTS = "M-150-4C-110-34-60-50-10-40 40-30 86 6 96 70H-150Z";
const BELLY = `M${-RADIUS} 0A${RADIUS} 128 0 0 0 ${RADIUS} 0Z`;

type Pourer = {
  scale: number;
  inside: string;
  Outside(props: { enamel: string; Holder: typeof Hand }): VNode;
};

const POURERS = {
  bowl: {
    scale: 0.92,
    inside: "#ddd3c3",
    Outside: ({ enamel, Holder }) => (
      <g>
        <Holder pose="cupped" at={[84, 112]} turn={14} scale={0.92} />
        <path d={BELLY} fill={enamelFill(enamel, 20)} />
        <Gloss
          along={[
            [-98, 56],
            [-78, 88],
            [-44, 110],
          ]}
          width={5}
          opacity={0.5}
        />
      </g>
    ),
  },
  saucepan: {
    scale: 1.08,
    inside: STEEL,
    Outside: ({ Holder }) => (
      <g>
        <Holder pose="grip" at={[284, 72]} turn={17} scale={0.68}>
          <PanHandle at={[-245, 0]} />
        </Holder>
        <path
          d={roundWall(RADIUS - 7, 88, RADIUS)}
          transform="translate(0 88)"
          fill={metalFill(COPPER)}
        />
      </g>
    ),
  },
  ladle: {
    scale: 0.7,
    inside: STEEL,
    Outside: ({ Holder }) => (
      <g>
        <Holder pose="grip" at={[464, 72]} turn={12} scale={1.2}>
          <SteelWire d="M-290 0H80" width={22} />
        </Holder>
        <path d={BELLY} fill={metalFill()} />
      </g>
    ),
  },
} satisfies Record<string, Pourer>;

export type PourerName = keyof typeof POURERS;

type Props = {
  pourer: PourerName;
  lip: Point;
  enamel: string;
  isGloved?: boolean;
  /** Of the liquid or powder in it. Pieces are its children instead, around its opening. */
  colour?: string;
  children?: ComponentChildren;
};

/** A right hand tipping a vessel to the left. */
export function Tipped({ pourer, lip, enamel, isGloved, colour, children }: Props): VNode {
  const { scale, inside, Outside }: Pourer = POURERS[pourer];
  return (
    <At at={lip} turn={TIP} scale={scale}>
      <At at={[RADIUS - 14, -10]}>
        <Outside enamel={enamel} Holder={isGloved ? GlovedHand : Hand} />
        <path
          d={OPENING}
          fill={linear([
            [0, dim(inside, 0.3)],
            [0.7, lighten(inside, 0.5)],
            [1, inside],
          ])}
          stroke={lighten(inside, 0.8)}
          stroke-width={7}
        />
        {colour && (
          <path
            d={CONTENTS}
            clip-path={clip(dot([-2, 0], RADIUS - 2, RADIUS / 2 - 3))}
            fill={topFill(colour)}
          />
        )}
        {children}
      </At>
    </At>
  );
}
