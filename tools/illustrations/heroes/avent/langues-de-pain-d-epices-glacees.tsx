import type { VNode } from "preact";
import { grains } from "../../forms/biscuits/cut/coatings";
import { Cutout, faceOf, type Lie, OnFace, onFace } from "../../forms/biscuits/cut/cutout";
import { WholeCitrus } from "../../ingredients/fruit/whole-citrus";
import { stamp } from "../../kit/at";
import { Gloss, Soft } from "../../kit/light";
import { lerp, type Point, sample } from "../../kit/maths";
import { rectangle } from "../../kit/outlines";
import { clip } from "../../kit/paint";
import { polygon, taper, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { Texture } from "../../kit/texture";
import { COLOURS } from "../../vocabulary/colours";
import { EnamelPlate } from "../parts/enamel-plate";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { FIR_GREEN } from "./parts/festive-colours";
import { FirSprig } from "./parts/fir-sprig";

const WHOLE = rectangle(150, 56, 55);
const BREAK = wobble(
  sample(9, (share): Point => [-10, lerp(56, -56, share)]),
  3,
);
const HALF = [
  ...WHOLE.filter(([x, y]) => x > 0 && y < 0),
  ...WHOLE.filter(([x, y]) => x > 0 && y > 0),
  ...BREAK,
];
const CRUST = COLOURS.épices;
const CRUMB = "#d9a55c";

/** One stroke of thin icing down its length, with the marks of the brush. */
function Varnish({ lie }: { lie: Lie }): VNode {
  const random = seeded(lie.facing);
  const bristles = sample(15, (across) => {
    const y = lerp(-40, 40, across);
    const reach = 94 + Math.sqrt(44 ** 2 - y ** 2);
    const [from, to] = [random.between(0, 10) - reach, reach - random.between(0, 30)];
    const spine = sample(5, (share): Point => [lerp(from, to, share), y]);
    return <path d={taper(spine, 17, 6)} fill-opacity={random.between(0.36, 0.52)} />;
  });
  return (
    <g fill={COLOURS.lait}>
      <Soft blur={1}>
        <OnFace lie={lie}>{bristles}</OnFace>
      </Soft>
      <path d={grains(500, 0.8, "pores")} fill={CRUST} fill-opacity={0.35} />
      <OnFace lie={lie}>
        <Gloss
          along={sample(5, (share) => [lerp(-100, 60, share), -22])}
          width={2.4}
          opacity={0.7}
        />
      </OnFace>
    </g>
  );
}

const Tongue = stamp(({ facing, broken }: { facing: number; broken?: boolean }) => {
  const lie = { facing, tilt: broken ? 0.5 : 0.62, thickness: broken ? 22 : 17 };
  const edge = broken ? HALF : WHOLE;
  const breakAt = (thickness: number): Point[] =>
    BREAK.map((point) => onFace({ ...lie, thickness }, point));
  return (
    <g>
      <Cutout contours={[edge]} lie={lie} colour={CRUST} matter="baked" />
      <g clip-path={clip(faceOf(lie, [edge]))}>
        <Varnish lie={lie} />
      </g>
      {broken && (
        <Texture of="sponge">
          <path
            d={polygon([...breakAt(lie.thickness - 3), ...breakAt(2).toReversed()])}
            fill={CRUMB}
          />
        </Texture>
      )}
    </g>
  );
});

export default function LanguesDePainDEpicesGlacees(): VNode {
  return (
    <g>
      <EnamelPlate at={[545, 450]} radius={480} colour={FIR_GREEN} />
      <Tongue at={[300, 415]} facing={-64} scale={1.55} />
      <Tongue at={[530, 385]} facing={-60} scale={1.55} />
      <Tongue at={[765, 425]} facing={-52} scale={1.55} />
      <Tongue at={[490, 625]} facing={-58} scale={1.7} broken />
      <LooseCrumbs at={[660, 600]} colour={CRUMB} scale={0.8} />
      <FirSprig at={[210, 690]} turn={8} scale={0.85} />
      <WholeCitrus at={[110, 690]} fruit="orange" />
    </g>
  );
}
