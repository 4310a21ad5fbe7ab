import type { VNode } from "preact";
import { stamp } from "./at";
import { darken, lighten, mix, SHADOW } from "./colour";
import { Glow } from "./light";
import { add, distance, heading, lerp, type Point, rotated, sample, sin, times } from "./maths";
import { clip, linear, radial } from "./paint";
import type { Palette } from "./palette";
import { patch } from "./paths";
import { project } from "./projection";
import { HEIGHT, WIDTH } from "./svg";

export const LINEN = "#f3ecdf";
const LINEN_SIZE = 720;

type Stripe = readonly [from: number, to: number];
/** From a place on the cloth, 0 to 1 each way, to the picture. */
type Drape = (u: number, v: number) => Point;

const BORDER: Stripe[] = [
  [0.8, 0.808],
  [0.825, 0.865],
  [0.882, 0.89],
];
const CHECKS = times(9, (index): Stripe => [(index + 0.5) / 9.5, (index + 1) / 9.5]);
const LINES = times(7, (index): Stripe => [(index + 0.5) / 7, (index + 0.55) / 7]);

const WEAVES = {
  stripes: {
    warp: [],
    weft: [...BORDER, ...BORDER.map(([from, to]): Stripe => [1 - to, 1 - from])],
    opacity: 0.78,
  },
  gingham: { warp: CHECKS, weft: CHECKS, opacity: 0.22 },
  grid: { warp: LINES, weft: LINES, opacity: 0.55 },
};

const FOLDS = [0.14, 0.37, 0.6, 0.83];

function drapeOn(side: Palette["linenSide"]): Drape {
  const centre: Point = side === "left" ? [170, 300] : [WIDTH - 160, 290];
  const turn = side === "left" ? -32 : 36;
  return (u, v) => {
    const fold = 6 * sin(u * 1560 - 130 + v * 50) * lerp(0.5, 1, v) + 4 * sin(v * 520 + u * 200);
    return add(
      centre,
      project(rotated([(u - 0.5) * LINEN_SIZE, (v - 0.5) * LINEN_SIZE], turn), fold),
    );
  };
}

function pieceOf(drape: Drape, [left, right]: Stripe, [back, front]: Stripe): string {
  const across = Math.round((right - left) * 18) + 2;
  const down = Math.round((front - back) * 6) + 2;
  return patch(
    sample(across, (share) => drape(lerp(left, right, share), back)),
    sample(down, (share) => drape(right, lerp(back, front, share))),
    sample(across, (share) => drape(lerp(right, left, share), front)),
    sample(down, (share) => drape(left, lerp(front, back, share))),
  );
}

function Fold({
  drape,
  u,
  colour,
  opacity,
}: {
  drape: Drape;
  u: number;
  colour: string;
  opacity: number;
}): VNode {
  const [back, front] = [drape(u, 0), drape(u - 0.03, 1)];
  return (
    <Glow
      at={drape(u - 0.02, 0.6)}
      rx={distance(back, front)}
      ry={30}
      turn={heading(back, front)}
      colour={colour}
      opacity={opacity}
    />
  );
}

function Linen({ thread, weave, linenSide }: Palette): VNode {
  const drape = drapeOn(linenSide);
  const cloth = pieceOf(drape, [0, 1], [0, 1]);
  const { warp, weft, opacity } = WEAVES[weave];
  return (
    <g>
      {[3, 5, 8, 11].map((drop) => (
        <path
          d={cloth}
          transform={`translate(${drop * 0.6} ${drop})`}
          fill={SHADOW}
          fill-opacity={0.045}
        />
      ))}
      <path d={cloth} transform="translate(0 3)" fill={darken(LINEN, 0.12)} />
      <path
        d={cloth}
        fill={linear(
          [
            [0, lighten(LINEN, 0.4)],
            [1, darken(LINEN, 0.03)],
          ],
          50,
        )}
      />
      <g fill={thread} fill-opacity={opacity}>
        <path d={warp.map((stripe) => pieceOf(drape, stripe, [0, 1])).join("")} />
        <path d={weft.map((stripe) => pieceOf(drape, [0, 1], stripe)).join("")} />
      </g>
      <path
        d={pieceOf(drape, [0.022, 0.978], [0.022, 0.978])}
        fill="none"
        stroke={darken(LINEN, 0.17)}
        stroke-width={1.4}
        stroke-dasharray="5 5"
      />
      <g clip-path={clip(cloth)}>
        {FOLDS.map((u) => (
          <g>
            <Fold drape={drape} u={u - 0.03} colour="#ffffff" opacity={0.4} />
            <Fold drape={drape} u={u + 0.06} colour={SHADOW} opacity={0.1} />
          </g>
        ))}
      </g>
    </g>
  );
}

/** The whole background. A busy scene reads better with no linen. */
export const Table = stamp(({ palette, linen = true }: { palette: Palette; linen?: boolean }) => {
  const { table } = palette;
  const daylight = radial(
    [
      [0, lighten(table, 0.5)],
      [0.55, table],
      [1, mix(table, SHADOW, 0.14)],
    ],
    [0.34, 0.22],
    1.05,
  );
  return (
    <g>
      <rect width={WIDTH} height={HEIGHT} fill={daylight} />
      {linen && <Linen {...palette} />}
    </g>
  );
});
