import { stamp } from "../../kit/at";
import { oriented } from "../../kit/attitude";
import { lighten, mix } from "../../kit/colour";
import { Shadow, Soft } from "../../kit/light";
import { clamp, lerp, type Point, polar, sin, times } from "../../kit/maths";
import { bezier } from "../../kit/outlines";
import { type CurvedSheet, CurvedSheets } from "./curved-sheets";

/** A ring of petals. The profile is a Bézier curve of radius and height, from the foot to the edge. */
type Whorl = { petals: number; span: number; start: number; profile: Point[] };

const WHORLS: Whorl[] = [
  {
    petals: 1,
    span: 520,
    start: 60,
    profile: [
      [8, 0],
      [30, 30],
      [18, 80],
      [9, 112],
    ],
  },
  {
    petals: 2,
    span: 260,
    start: 150,
    profile: [
      [10, 0],
      [44, 20],
      [27, 80],
      [26, 108],
    ],
  },
  {
    petals: 3,
    span: 175,
    start: 70,
    profile: [
      [12, 0],
      [64, 10],
      [26, 104],
      [62, 100],
    ],
  },
  {
    petals: 5,
    span: 112,
    start: 42,
    profile: [
      [14, 0],
      [84, 0],
      [46, 104],
      [104, 68],
    ],
  },
];

const BUD_WHORLS = 2;

type RoseProps = {
  colour: string;
  lean: number;
  facing: number;
  /** The rows of petals around its bud, from 0 to 2. */
  rows?: number;
};

function petalOf(
  { span, profile }: Whorl,
  angle: number,
  { colour, lean, facing }: RoseProps,
): CurvedSheet {
  const reachAt = (across: number, up: number): number =>
    up ** 0.55 * lerp(0.55, 1, Math.sqrt(1 - Math.abs(2 * across - 1) ** 2.6));
  return {
    vertexAt: (across, up) => {
      const [radius, height] = bezier(profile, reachAt(across, up));
      // One side is tucked under its neighbour, and the other lies over the next.
      const tucked = radius + lerp(-7, 7, across);
      const frill = 2 * up ** 3 * sin(across * 900 + angle);
      return oriented([...polar(tucked, angle + (across - 0.5) * span), height + frill], {
        tip: lean,
        facing,
      });
    },
    colourAt: (light, across, up) => {
      const buried = clamp((0.95 - reachAt(across, up)) * 1.7, 0, 1);
      const shade = clamp(buried * 0.6 + (0.8 - light) * 0.36, 0, 1);
      return lighten(
        mix(lighten(colour, 0.22), mix(colour, "#96203f", 0.72), shade),
        up ** 14 * 0.6,
      );
    },
  };
}

/** Standing on the origin with its shadow, 210 wide, and leaning towards the viewer. */
export const MarzipanRose = stamp((props: RoseProps) => {
  const { rows = WHORLS.length - BUD_WHORLS } = props;
  const petals = WHORLS.slice(0, BUD_WHORLS + rows).flatMap((whorl) =>
    times(whorl.petals, (index) =>
      petalOf(whorl, whorl.start + (index * 360) / whorl.petals, props),
    ),
  );
  return (
    <g>
      <Shadow at={[4, 10]} rx={28 + rows * 26} opacity={0.34} />
      <Soft blur={0.6} margin={0.03}>
        <CurvedSheets sheets={petals} facets={[24, 14]} />
      </Soft>
    </g>
  );
});
