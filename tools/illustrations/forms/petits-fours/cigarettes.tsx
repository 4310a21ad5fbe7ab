import type { Figure } from "../../figure";
import { At, stamp } from "../../kit/at";
import { browning, LIGHT, SHADOW } from "../../kit/colour";
import type { Point } from "../../kit/maths";
import { clip, linear } from "../../kit/paint";
import { seeded } from "../../kit/random";
import { rectangular } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { batchOf } from "../batch";
import { toppedPiece } from "../figures";
import type { DrawnLayer } from "../layers";

const TUBE = "M-120-15H120A8 15 0 0 1 120 15H-120Z";
/** The browned edge of the disc, where it ends its last turn. */
const SEAM = "M-116-16C-70 14 66 14 118-16";
const TURNS = "M-120-12C-130-12-130 11-120 11-113 11-113-7-119-7";

/** A rolled wafer lying across the origin, 250 long, open at its left end. */
export const Cigarette = stamp(({ variant = 0 }: { variant?: number }) => {
  const random = seeded(variant);
  const heats = [0.48, 0.2, 0.1, 0.07, 0.1, 0.2, 0.5];
  const seamAt: Point = [random.around(8), random.around(4)];
  return (
    <g>
      <path
        d={TUBE}
        transform="translate(2 4)"
        fill={SHADOW}
        fill-opacity={0.2}
        stroke={SHADOW}
        stroke-opacity={0.09}
        stroke-width={6}
      />
      <Texture of="powder">
        <path
          d={TUBE}
          fill={linear(
            heats.map((heat, index) => [
              index / (heats.length - 1),
              browning(heat + random.around(0.04)),
            ]),
          )}
        />
        <g clip-path={clip(TUBE)} fill="none">
          <At at={seamAt}>
            {[13, 10, 7, 4].map((width) => (
              <path
                d={SEAM}
                transform={`translate(0 ${-width / 2})`}
                stroke={browning(0.46)}
                stroke-opacity={0.2}
                stroke-width={width}
              />
            ))}
            <path
              d={SEAM}
              transform="translate(0 1.2)"
              stroke={browning(0.85)}
              stroke-opacity={0.6}
              stroke-width={1.6}
            />
            <path d={SEAM} stroke={browning(0.2)} stroke-width={0.8} />
          </At>
        </g>
        <path
          d={TUBE}
          fill={linear(
            [
              [0, browning(0.6), 0.25],
              [0.26, LIGHT, 0.42],
              [0.5, browning(0.3), 0],
              [1, browning(0.56), 0.5],
            ],
            90,
          )}
        />
      </Texture>
      <ellipse
        cx={-120}
        rx={10}
        ry={14}
        fill={linear([
          [0, browning(0.7)],
          [1, browning(1)],
        ])}
        stroke={browning(0.36)}
        stroke-width={2.4}
      />
      <path d={TURNS} fill="none" stroke={browning(0.42)} stroke-width={1.6} />
    </g>
  );
});

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const body = <Cigarette at={[0, -14]} turn={-14} variant={variant % 3} />;
  const top = rectangular(110, 14, { at: [0, -26], turn: -26 });
  return toppedPiece({ body, footprint: rectangular(116, 72), height: 30, top }, layers, variant);
}

export default batchOf({ drawPiece, columns: 3, rows: 3 });
