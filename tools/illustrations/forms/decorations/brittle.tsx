import type { VNode } from "preact";
import { At, Flat, stamp } from "../../kit/at";
import { darken, LIGHT, SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { distance, ORIGIN, type Point, pointAt } from "../../kit/maths";
import { turned } from "../../kit/outlines";
import { clip, linear, lit } from "../../kit/paint";
import { polygon, wobble } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";
import { Nibs } from "./nibs";

const THICKNESS = 11;
const NIB_SCALE = 0.85;
const TRIANGLE_CUT: Point[] = [
  [0, -130],
  [82, 90],
  [-82, 90],
];
const BROKEN: Point[] = [
  [-20, -105],
  [78, -40],
  [62, 70],
  [-30, 96],
  [-84, 10],
];

type FaceProps = { outline: readonly Point[]; colour: string };

function NougatineFace({ outline, colour }: FaceProps): VNode {
  const shape = polygon(outline);
  const reach = Math.max(...outline.map((corner) => distance(ORIGIN, corner)));
  const shine = linear(
    [
      [0.15, LIGHT, 0],
      [0.34, LIGHT, 0.42],
      [0.42, LIGHT, 0.04],
      [0.48, LIGHT, 0.2],
      [0.56, colour, 0],
      [1, darken(colour, 0.4), 0.45],
    ],
    35,
  );
  return (
    <g>
      <path d={shape} fill={darken(colour, 0.1)} />
      <g clip-path={clip(shape)}>
        <Nibs
          radius={Math.ceil(reach / NIB_SCALE)}
          caramel={colour}
          scale={NIB_SCALE}
          turn={pointAt(outline, 0)[0]}
        />
      </g>
      <path d={shape} fill={shine} stroke={lit(colour, 0.55)} stroke-width={1.5} />
    </g>
  );
}

/** Any shape cut from the sheet, lying on the origin. */
export function NougatineSlab({ outline, colour }: FaceProps): VNode {
  return (
    <g>
      <path
        d={polygon(projectAll(outline))}
        transform="translate(5 5)"
        fill={SHADOW}
        fill-opacity={0.28}
      />
      <Prism outline={outline} bands={[{ colour: darken(colour, 0.24), height: THICKNESS }]} />
      <Flat at={[0, -THICKNESS]}>
        <NougatineFace outline={outline} colour={colour} />
      </Flat>
    </g>
  );
}

/** About 220 wide. Even shapes are cut triangles, odd ones are broken. */
export const NougatineShard = stamp(({ colour, shape }: { colour: string; shape: number }) => {
  const outline = shape % 2 === 0 ? TRIANGLE_CUT : wobble(BROKEN, 20, shape);
  return <NougatineSlab outline={turned(outline, shape * 53 + 70)} colour={colour} />;
});

/** A triangle standing on its base, 220 high. */
export const NougatineSail = stamp(({ colour }: { colour: string }) => (
  <At at={[0, -90]}>
    <Glow at={[24, 88]} rx={120} ry={22} colour={SHADOW} />
    <path d="M0-130l9-2 82 216-9 6Z" fill={darken(colour, 0.42)} />
    <NougatineFace outline={TRIANGLE_CUT} colour={colour} />
  </At>
));
