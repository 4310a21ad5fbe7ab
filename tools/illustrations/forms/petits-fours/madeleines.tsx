import type { Figure } from "../../figure";
import { At, stamp } from "../../kit/at";
import { type Attitude, OnTop } from "../../kit/attitude";
import { browning, lighten } from "../../kit/colour";
import {
  add,
  along,
  cos,
  heading,
  lerp,
  type Point,
  polar,
  sample,
  scaled,
  sin,
  through,
  times,
  towards,
} from "../../kit/maths";
import { polygon, taper } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { unevenness } from "../../kit/random";
import { Sculpted, type Skin } from "../../kit/sculpted";
import { Shadowed } from "../../kit/shadowed";
import { round } from "../../kit/surface";
import { GILT_TIN } from "../../kit/tin-colours";
import type { ColourName } from "../../vocabulary/colours";
import { batchOf } from "../batch";
import { toppedPiece } from "../figures";
import { type DrawnLayer, splitBody } from "../layers";
import { moulded, TinHollow } from "./moulded";

const RIBS = 8;
const SHELL_DEPTH = 34;
const HUMP = 48;

function ribAt(across: number): number {
  return Math.abs(sin(across * 180 * RIBS));
}

/** From above: along a rib from the hinge on the left, and across the fan. */
function onFan(length: number, across: number): Point {
  const angle = lerp(-84, 84, across);
  const hinge: Point = [-76 - 24 * cos(angle), 34 * sin(angle)];
  const lip = add([36, 0], polar(65 + 3.5 * ribAt(across), angle));
  return add(towards(hinge, lip, length), [0, 7 * sin(angle) * sin(length * 180)]);
}

const OUTLINE = [
  ...times(32, (index) => onFan(1, index / 32)),
  ...times(10, (index) => onFan(1 - index / 10, 1)),
  ...times(12, (index) => onFan(0, 1 - index / 12)),
  ...sample(11, (share) => onFan(share, 0)),
];

const SHELL: Skin = (u, v) => {
  const length = (1 - cos(u * 180)) / 2;
  const point = onFan(length, v);
  const fullness = Math.abs(sin(u * 180)) * Math.abs(sin(v * 180)) ** 0.85;
  const rib = ribAt(v) * Math.min(1, fullness * 3) * lerp(0.3, 1, length);
  const heat = lerp(0.56, 0.2, Math.sqrt(fullness)) + 0.3 * rib + 0.05 * unevenness(point);
  return { at: [...point, SHELL_DEPTH * fullness + 6 * rib], colour: browning(heat) };
};

function humpOf(rise: number, heat: number): Skin {
  return (u, v) => {
    const edge = scaled(along(OUTLINE, u), 1.04);
    const oval = add([14, 0], polar(74 * (1 - v), heading([14, 0], edge)));
    const point = towards(towards(edge, [14, 0], v), oval, Math.min(0.8, v * 1.6));
    const height =
      through([0, 7, 8, 8, 8, 8, 8], v) + rise * through([0, 0.08, 0.26, 0.62, 0.85, 0.97, 1], v);
    const tone = through([0.66, 0.46, 0.32, 0.3, 0.19, 0.1, 0.08], v) + 0.05 * unevenness(point);
    return { at: [...point, height], colour: browning(tone * heat) };
  };
}

const Hump = stamp(
  ({ rise, heat, attitude }: { rise: number; heat: number; attitude?: Attitude }) => (
    <Sculpted
      skin={humpOf(rise, heat)}
      facets={[OUTLINE.length - 1, 22]}
      attitude={attitude}
      shine={0.15}
    />
  ),
);

/** Ribbed side up, 200 long, with its hinge on the left. */
export const MadeleineShell = stamp((attitude: Attitude) => (
  <Shadowed texture="powder">
    {[-7, -4, -1].map((height) => (
      <OnTop attitude={attitude} height={height}>
        <path
          d={polygon(OUTLINE)}
          fill={browning(0.55)}
          stroke={browning(0.5 - height * 0.025)}
          stroke-width={7}
        />
      </OnTop>
    ))}
    <Sculpted skin={SHELL} facets={[26, RIBS * 8]} attitude={attitude} shine={0.25} />
  </Shadowed>
));

/** The same, hump up. */
export const Madeleine = stamp(({ facing = 0, tip = 0 }: Attitude) => (
  <At at={[0, -SHELL_DEPTH / 2]}>
    <Shadowed texture="powder">
      <Sculpted skin={SHELL} facets={[20, RIBS * 6]} attitude={{ facing, tip: tip + 180 }} />
      <Hump rise={HUMP} heat={1} attitude={{ facing, tip }} />
    </Shadowed>
  </At>
));

const ShellHollow = stamp(() => {
  const grooves = times(RIBS - 1, (index) =>
    taper(projectAll(sample(5, (length) => onFan(length, (index + 1) / RIBS))), 2.5, 1),
  );
  return (
    <g>
      <TinHollow outline={OUTLINE} metal={GILT_TIN} />
      <path d={grooves.join("")} fill={lighten(GILT_TIN, 0.4)} />
    </g>
  );
});

const FOOTPRINT = round(108, { halfDepth: 80 });
const TOP = round(56, { at: [10, -10], dome: 20 });
const RISEN = { rise: HUMP, heat: 1, scale: 1 };
const RISING: Partial<Record<ColourName, typeof RISEN>> = {
  "pâte crue": { rise: 16, heat: 0.25, scale: 0.78 },
  biscuit: { rise: -10, heat: 0.7, scale: 0.97 },
};

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const body =
    variant % 2 === 0 ? (
      <MadeleineShell at={[0, -20]} facing={-20} tip={22} />
    ) : (
      <Madeleine facing={-20} />
    );
  return toppedPiece({ body, footprint: FOOTPRINT, height: HUMP, top: TOP }, layers, variant);
}

function drawInHollow(layers: readonly DrawnLayer[], variant: number): Figure {
  const [{ name }, ...above] = splitBody(layers, "doré");
  const body = <Hump {...(RISING[name] ?? RISEN)} />;
  return toppedPiece({ body, footprint: FOOTPRINT, height: HUMP, top: TOP }, above, variant);
}

export default moulded(batchOf({ drawPiece, columns: 3, rows: 2 }), {
  filled: { drawPiece: drawInHollow, columns: 3, rows: 3 },
  empty: <ShellHollow scale={1.08} />,
  plate: GILT_TIN,
});
