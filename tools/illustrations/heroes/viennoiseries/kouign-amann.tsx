import type { VNode } from "preact";
import { DEEP_GOLDEN, glazed } from "../../forms/viennoiseries/bake";
import { Flakes } from "../../forms/viennoiseries/flakes";
import { KOUIGN_HEIGHT, KOUIGN_RADIUS, KouignAmann } from "../../forms/viennoiseries/kouign-amann";
import { slivers } from "../../forms/viennoiseries/lamination";
import { At } from "../../kit/at";
import { browning, LIGHT } from "../../kit/colour";
import { Glow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { lerp, ORIGIN, sample, sin } from "../../kit/maths";
import { curve, polygon, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { COLOURS } from "../../vocabulary/colours";
import { Opened, type Sliceable } from "../parts/cutaway";

const CARAMELISED = glazed(DEEP_GOLDEN);
const TOP = KOUIGN_HEIGHT + 14;
const LEAVES = 7;
const BUTTERY = "#f8dc8e";

/** One wavy leaf, from the middle of the cake to its edge. */
function leafAt(height: number): Point[] {
  return sample(22, (share) => [
    share * KOUIGN_RADIUS,
    -height * (1 + 0.06 * sin(share * 800 + 48)),
  ]);
}

const PROFILE: Point[] = [...leafAt(TOP), [KOUIGN_RADIUS, 0]];

function Section(): VNode {
  const gaps = sample(LEAVES, (share) =>
    slivers(wobble(leafAt(lerp(9, TOP - 10, share)), 1.2, share), 6.5, share),
  ).join("");
  return (
    <g>
      <path d={polygon([...PROFILE, ORIGIN])} fill={BUTTERY} />
      <path d={gaps} transform="translate(0 2.5)" fill={LIGHT} fill-opacity={0.55} />
      <path d={gaps} fill={browning(0.52)} />
      <path
        d={curve(leafAt(0)) + curve(leafAt(TOP))}
        fill="none"
        stroke={browning(0.72)}
        stroke-width={11}
      />
    </g>
  );
}

const KOUIGN: Sliceable = {
  whole: <KouignAmann bake={CARAMELISED} />,
  profile: PROFILE,
  section: <Section />,
};

export default function KouignAmannHero(): VNode {
  return (
    <At at={[535, 478]}>
      <Plate radius={470} />
      <At scale={1.14}>
        <Glow at={[24, 84]} rx={170} colour={COLOURS["caramel clair"]} opacity={0.5} />
        <Opened pastry={KOUIGN} cuts={[48, 112]} />
        <Flakes at={[50, 122]} radius={70} />
      </At>
    </At>
  );
}
