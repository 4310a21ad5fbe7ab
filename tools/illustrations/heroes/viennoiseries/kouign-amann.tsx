import type { VNode } from "preact";
import { DEEP_GOLDEN, glazed } from "../../forms/viennoiseries/bake";
import { Flakes } from "../../forms/viennoiseries/flakes";
import { KOUIGN_HEIGHT, KOUIGN_RADIUS, KouignAmann } from "../../forms/viennoiseries/kouign-amann";
import { slivers } from "../../forms/viennoiseries/lamination";
import { At } from "../../kit/at";
import { browning, darken, LIGHT } from "../../kit/colour";
import { CastShadow, Glow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { lerp, ORIGIN, polar, sample, sin } from "../../kit/maths";
import { sector } from "../../kit/outlines";
import { clip } from "../../kit/paint";
import { curve, patch, polygon, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { project, projectAll } from "../../kit/projection";
import { COLOURS } from "../../vocabulary/colours";

const CARAMELISED = glazed(DEEP_GOLDEN);
const TOP = KOUIGN_HEIGHT + 14;
/** The directions of the two cuts that took a wedge out. */
const CUTS = [48, 112] as const;
const LEAVES = 7;
const BUTTERY = "#f8dc8e";

function CutFace({ angle, shade }: { angle: number; shade: number }): VNode {
  const level = (height: number): Point[] =>
    sample(22, (share) =>
      project(polar(share * KOUIGN_RADIUS, angle), height * (1 + 0.06 * sin(share * 800 + angle))),
    );
  const gaps = sample(LEAVES, (share) =>
    slivers(wobble(level(lerp(9, TOP - 10, share)), 1.2, share), 6.5, share + angle),
  ).join("");
  return (
    <g>
      <path d={patch(level(0), level(TOP).toReversed())} fill={darken(BUTTERY, shade)} />
      <path d={gaps} transform="translate(0 2.5)" fill={LIGHT} fill-opacity={0.55} />
      <path d={gaps} fill={browning(0.52 + shade)} />
      <path
        d={curve(level(1)) + curve(level(TOP))}
        fill="none"
        stroke={browning(0.72)}
        stroke-width={7}
      />
    </g>
  );
}

export default function KouignAmannHero(): VNode {
  const [right, left] = CUTS;
  const rim = (angle: number, height: number): Point =>
    project(polar(KOUIGN_RADIUS, angle), height);
  const notch = [
    rim(right, -60),
    rim(right, TOP - 5),
    project(ORIGIN, TOP - 5),
    rim(left, TOP - 5),
    rim(left, -60),
  ];
  const remainder = polygon([...notch, [-400, 200], [-400, -300], [400, -300], [400, 200]]);
  return (
    <At at={[535, 478]}>
      <Plate radius={470} />
      <At scale={1.14}>
        <Glow at={[24, 84]} rx={170} colour={COLOURS["caramel clair"]} opacity={0.5} />
        <CastShadow
          d={polygon(projectAll(sector(KOUIGN_RADIUS, left, right + 360)))}
          height={12}
          opacity={0.5}
        />
        <g clip-path={clip(remainder)}>
          <KouignAmann bake={CARAMELISED} />
        </g>
        <CutFace angle={right} shade={0} />
        <CutFace angle={left} shade={0.14} />
        <Flakes at={[50, 122]} radius={70} />
      </At>
    </At>
  );
}
