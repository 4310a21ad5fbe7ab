import type { VNode } from "preact";
import { Finish } from "../../forms/biscuits/cut/coatings";
import { lieOf } from "../../forms/biscuits/cut/cut-biscuit";
import { At, stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { add, lerp, type Point, sample } from "../../kit/maths";
import { rectangle, turned } from "../../kit/outlines";
import { polygon, wobble } from "../../kit/paths";
import { OnWall, Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";
import { seeded } from "../../kit/random";
import type { Wall } from "../../kit/walls";
import { COLOURS } from "../../vocabulary/colours";
import { LooseAlmonds } from "../parts/loose-nuts";
import { Platter, SLATE } from "../parts/platter";

const CRUST = browning(0.68);
const BANDS = [
  { colour: CRUST, height: 4 },
  { colour: "#c58d4c", height: 27, texture: "sponge" },
  { colour: CRUST, height: 5, texture: "crust" },
] as const;
const THICKNESS = 36;
const SCALE = 1.45;

function almondsAndPeel(wall: Wall): VNode[] {
  const random = seeded(wall.points.flat().map(Math.round).join());
  return sample(Math.round(wall.length / 15), (share) => (
    <OnWall wall={wall} share={lerp(0.05, 0.95, share)} height={random.between(9, 27)}>
      <At turn={random.around(60)}>
        <path
          d={polygon(wobble(rectangle(random.between(3, 7), 3.2), 1.6, share))}
          fill={random.pick([
            COLOURS.ivoire,
            COLOURS.ivoire,
            COLOURS.amande,
            COLOURS.orange,
            COLOURS.citron,
            CRUST,
          ])}
        />
      </At>
    </OnWall>
  ));
}

const Leckerli = stamp(({ facing }: { facing: number }) => {
  const edge = rectangle(100, 66);
  const outline = turned(edge, facing);
  return (
    <g>
      <CastShadow d={polygon(projectAll(outline))} height={6} opacity={0.5} />
      <Prism outline={outline} bands={BANDS} waver={1} decorate={almondsAndPeel} />
      <Finish
        name="frost"
        contours={[edge]}
        lie={lieOf({ facing, thickness: THICKNESS })}
        colour={CRUST}
      />
    </g>
  );
});

const STACKS: { at: Point; facings: number[] }[] = [
  { at: [370, 420], facings: [-24, -10, -32, -18] },
  { at: [735, 430], facings: [22, 36] },
  { at: [330, 595], facings: [16] },
  { at: [680, 595], facings: [-20] },
];

export default function Leckerlis(): VNode {
  return (
    <g>
      <Platter at={[535, 480]} halfWidth={440} halfDepth={400} facing={0} colour={SLATE} />
      {STACKS.map(({ at, facings }) =>
        facings.map((facing, storey) => (
          <Leckerli at={add(at, [0, -storey * THICKNESS * SCALE])} scale={SCALE} facing={facing} />
        )),
      )}
      <LooseAlmonds at={[120, 680]} />
    </g>
  );
}
