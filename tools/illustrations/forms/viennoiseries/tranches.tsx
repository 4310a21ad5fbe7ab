import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { CastShadow, filter, Gloss } from "../../kit/light";
import { add, lerp, type Point, polar, sample } from "../../kit/maths";
import { blended, mirrored, shifted, turned } from "../../kit/outlines";
import { blob } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { extruded } from "../../kit/silhouettes";
import { round } from "../../kit/surface";
import { SOURCE, Texture } from "../../kit/texture";
import { batchOf } from "../batch";
import type { DrawnLayer } from "../layers";
import { type BakeProps, bakeOf, CUSTARD, GOLDEN } from "./bake";
import { CrumbFace } from "./crumb-face";
import { Crust } from "./crust";
import { garnished } from "./garnished";

const HALF_SECTION: Point[] = [
  ...sample(10, (share) => add([76, -84], polar(98, lerp(-138, 42, share)))),
  [142, 10],
  [139, 70],
  [136, 128],
  [128, 152],
  [104, 160],
  [36, 160],
];

/** Across a Nanterre loaf: square where the tin held it, with two humps on top. */
export const BRIOCHE_SECTION: Point[] = [...HALF_SECTION, ...mirrored(HALF_SECTION)];

const THICKNESS = 48;
const FACE_CENTRE: Point = [0, -THICKNESS];

/** Marbled where it touched the pan, and still yellow with custard in its hollows. */
function FriedFace({ face, bake }: BakeProps & { face: Point[] }): VNode {
  const middle = face.map(() => FACE_CENTRE);
  const lace = (
    <>
      <feTurbulence
        type="fractalNoise"
        baseFrequency="0.028 0.05"
        numOctaves={3}
        result="marbling"
      />
      {SOURCE}
      <feGaussianBlur stdDeviation={9} />
      <feComposite in2="marbling" operator="arithmetic" k1={3} k4={bake.heat * 2 - 2.1} />
      <feComposite in="SourceGraphic" operator="in" />
    </>
  );
  return (
    <g>
      <CrumbFace outline={face} bake={bake} colour={CUSTARD} />
      <g filter={filter(0.1, lace)}>
        <Crust d={blob(face)} bake={bake} depth={12} paleFoot={0} paleFlanks />
      </g>
      {[0.25, 0.5].map((inwards) => (
        <Gloss
          along={blended(face, middle, inwards).slice(23, 28)}
          width={2.6}
          opacity={bake.shine * 0.7}
        />
      ))}
    </g>
  );
}

/** Lying on the origin, 360 wide. Once it is golden, it has been through the pan. */
export const BriocheSlice = stamp(({ bake, facing = -20 }: BakeProps & { facing?: number }) => {
  const foot = projectAll(turned(BRIOCHE_SECTION, facing));
  const face = shifted(foot, FACE_CENTRE);

  return (
    <g>
      <CastShadow d={blob(foot)} height={12} opacity={0.55} />
      <Texture of="crust">
        <Crust
          d={extruded(foot, FACE_CENTRE)}
          bake={{ ...GOLDEN, shine: 0 }}
          depth={16}
          paleFoot={0.4}
        />
      </Texture>
      {bake.heat < GOLDEN.heat ? (
        <CrumbFace outline={face} bake={GOLDEN} />
      ) : (
        <FriedFace face={face} bake={bake} />
      )}
    </g>
  );
});

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const art = <BriocheSlice bake={bakeOf(layers)} />;
  const top = round(140, { at: [0, -THICKNESS] });
  return garnished(
    {
      art,
      footprint: round(180, { halfDepth: 170 }),
      height: THICKNESS,
      top,
      scale: 0.8,
    },
    layers,
    variant,
  );
}

export default batchOf({ drawPiece, columns: 3, rows: 2 });
