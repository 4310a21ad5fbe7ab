import type { Figure } from "../../figure";
import { At, stamp } from "../../kit/at";
import { CastShadow, Gloss } from "../../kit/light";
import { type Point, sample, scaled } from "../../kit/maths";
import { resized, shifted } from "../../kit/outlines";
import { ballFill } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { extruded, type Oval, oval } from "../../kit/silhouettes";
import { round } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import { batchOf } from "../batch";
import type { DrawnLayer } from "../layers";
import { type BakeProps, bakeOf } from "./bake";
import { Crust, SHELTERED } from "./crust";
import { garnished } from "./garnished";
import { Lamination, slivers } from "./lamination";

const END: Oval = { at: [0, -84], rx: 168, ry: 88, roundness: 0.8, pinch: -0.1, turn: 12 };
const LENGTH: Point = [205, -135];
const BARS: Point[] = [
  [-72, -88],
  [62, -59],
];

const Bar = stamp(() => {
  const section = wobble(oval({ rx: 29, ry: 15, roundness: 0.6, turn: 12 }), 0.7);
  return (
    <g>
      <path d={extruded(section, [12, -8])} fill="#2c150e" />
      <path d={blob(section)} fill={ballFill(COLOURS["chocolat noir"])} />
      <Gloss
        along={[
          [-20, -12],
          [-4, -12],
          [14, -7],
        ]}
        width={2.5}
        opacity={0.5}
      />
    </g>
  );
});

/** Lying on the origin with one end to the viewer's left: 560 wide and 340 high. */
export const PainAuChocolat = stamp(({ bake }: BakeProps) => {
  const end = oval(END);
  const shoulder = shifted(resized(end, 1.07), [22, -10]);
  const creases = sample(8, (share) =>
    slivers(shifted(shoulder, scaled(LENGTH, share ** 1.6 * 0.8)), 3.5, share),
  );
  return (
    <At at={[-105, 84]}>
      <CastShadow
        d={extruded(oval({ at: [0, -24], rx: 165, ry: 26, turn: 12 }), LENGTH)}
        height={15}
        opacity={0.5}
      />
      <Crust
        d={extruded(shoulder, LENGTH, (share) => 1 + share * 0.34 - share ** 2 * 0.42)}
        bake={bake}
        depth={44}
      >
        <path d={creases.join("")} fill={SHELTERED} fill-opacity={0.2} />
      </Crust>

      <Lamination
        from={shoulder}
        to={oval({ ...END, at: [-6, -72], rx: 116, ry: 38 })}
        leaves={9}
        bake={bake}
      />
      {BARS.map((at) => (
        <Lamination
          from={oval({ at, rx: 66, ry: 44, turn: 12 })}
          to={oval({ at, rx: 28, ry: 14, turn: 12 })}
          leaves={4}
          gap={2.6}
          bake={bake}
        />
      ))}

      {BARS.map((at) => (
        <Bar at={at} scale={1.2} />
      ))}
    </At>
  );
});

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const art = <PainAuChocolat bake={bakeOf(layers)} />;
  const top = round(160, { at: [50, -140], dome: 20 });
  return garnished(
    { art, footprint: round(290, { halfDepth: 250 }), height: 200, top, scale: 0.55 },
    layers,
    variant,
  );
}

export default batchOf({ drawPiece, columns: 2, rows: 2 });
