import { stamp } from "../../kit/at";
import { browning, LIGHT } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { linear } from "../../kit/paint";
import { specks } from "../../kit/shading";
import { round, scatterOn } from "../../kit/surface";
import { inTurn, leanOf, shapeOf } from "../../kit/variants";

const FLAKES = [
  "M-31 0C-31-10-16-14 0-13 16-12 31-8 31 0 31 7 16 11 0 12-16 13-31 10-31 0Z",
  "M-31 0C-31-12-14-16 2-15L20-12 14-4 21 1 15 12C-8 17-31 13-31 0Z",
  "M-32-4C-24-12-12-7 2-8 16-9 26-14 32-7 30 5 14 10 0 10-16 10-30 6-32-4Z",
] as const;

/** A flaked almond baked in syrup, 62 long, centred on the origin. Higher shapes are darker. */
export const CandiedFlake = stamp(({ shape }: { shape: number }) => {
  const heat = 0.2 + shape * 0.055;
  const outline = inTurn(FLAKES, shape);
  const toast = linear(
    [
      [0, browning(heat - 0.14)],
      [0.6, browning(heat)],
      [1, browning(heat + 0.26)],
    ],
    shape * 150,
  );
  return (
    <g>
      <path d={outline} transform="translate(2 4)" fill={browning(0.9)} fill-opacity={0.3} />
      <path d={outline} fill={toast} stroke={browning(heat + 0.36)} stroke-width={1.3} />
      <Glow at={[-8, -2]} rx={16} ry={4} turn={-24} opacity={0.75} />
      <path d={specks({ at: [-3, 0], rx: 20, ry: 8 }, 10, 0.8, shape)} fill={LIGHT} />
    </g>
  );
});

/** A few of them, stuck together around the origin. */
export const FlakeCluster = stamp(({ shape }: { shape: number }) => (
  <g>
    {scatterOn(round(70, { dome: 14 }), 9, shape).map(({ at }, index) => (
      <CandiedFlake at={at} shape={shapeOf(index + shape)} turn={leanOf(index + shape) * 1.4} />
    ))}
  </g>
));
