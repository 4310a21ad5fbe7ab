import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { At, stamp } from "../../kit/at";
import { CastShadow, Soft } from "../../kit/light";
import { lerp, type Point, sample, sin } from "../../kit/maths";
import { linear } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { round } from "../../kit/surface";
import { batchOf } from "../batch";
import type { DrawnLayer } from "../layers";
import { type BakeProps, bakeOf, has, shadeOf, toneOf } from "./bake";
import { Crust } from "./crust";
import { garnished } from "./garnished";
import { bezier, shifted, strand } from "./silhouettes";

const SPINE: Point[] = [
  [-220, -4],
  [0, -62],
  [220, -88],
];
const CREST: Point[] = [
  [-190, -32],
  [-10, -140],
  [190, -104],
];

function Snips({ bake }: BakeProps): VNode {
  return (
    <Soft blur={1}>
      {sample(6, (share) => (
        <At
          at={bezier(CREST, lerp(0.08, 0.92, share))}
          turn={lerp(-22, 2, share)}
          scale={lerp(0.72, 1.05, sin(share * 180))}
        >
          <path
            d="M16-34C-14-30-34-12-32 2S-8 32 20 36L-8-2Z"
            fill={linear([
              [0, toneOf(bake, 0.4)],
              [0.4, toneOf(bake, 0.05)],
              [1, toneOf(bake, 0.4)],
            ])}
          />
          <path
            d="M16-34Q0-22-13-3 2 20 20 36 8 14 0-3 6-20 16-34Z"
            fill={shadeOf(bake)}
            fill-opacity={0.8}
          />
        </At>
      ))}
    </Soft>
  );
}

function Slit({ bake }: BakeProps): VNode {
  const spine = sample(7, (share) => bezier(CREST, share));
  return (
    <Soft blur={1.5}>
      <path d={taper(spine, 48)} fill={toneOf(bake, 0)} />
      <path d={taper(shifted(spine, [-1, -10]), 24)} fill={shadeOf(bake)} fill-opacity={0.4} />
      <path d={taper(spine, 6)} fill={shadeOf(bake)} fill-opacity={0.7} />
    </Soft>
  );
}

/** Lying on the origin, 540 long. A glazed one is a soft milk roll; a matt one, a dry biscuit. */
export const Navette = stamp(({ bake, scored }: BakeProps & { scored: boolean }) => {
  const isMilkRoll = bake.shine > 0;
  const [tip, belly] = isMilkRoll ? [46, 102] : [22, 88];
  const girth = (share: number): number => lerp(tip, belly, sin(share * 180));
  const Score = isMilkRoll ? Snips : Slit;
  return (
    <g>
      <CastShadow
        d={strand(shifted(SPINE, [0, 24]), (share) => girth(share) * 0.78)}
        height={13}
        opacity={0.5}
      />
      <Crust d={strand(SPINE, girth)} bake={bake} depth={32} paleFoot={0.9} paleFlanks />
      {scored && <Score bake={bake} />}
    </g>
  );
});

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const art = <Navette bake={bakeOf(layers)} scored={has(layers, "rayures")} />;
  const top = round(200, { halfDepth: 80, turn: -20, at: [0, -70], dome: 30 });
  return garnished(
    { art, footprint: round(260, { halfDepth: 140 }), height: 110, top, scale: 0.62 },
    layers,
    variant,
  );
}

export default batchOf({ drawPiece, columns: 2, rows: 3 });
