import type { VNode } from "preact";
import { GALETTE_RADIUS, Galette, galetteTop } from "../../forms/tarts/galette";
import { DEEP_GOLDEN, glazed } from "../../forms/viennoiseries/bake";
import { Flakes } from "../../forms/viennoiseries/flakes";
import feve from "../../ingredients/other/feve";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Gloss } from "../../kit/light";
import { lerp, type Point, polar, sample, times } from "../../kit/maths";
import { taper } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { pointOn } from "../../kit/surface";
import type { HeroProps } from "../hero";
import { Opened, type Sliceable } from "../parts/cutaway";
import { AlmondSection } from "./parts/almond-section";
import { PaperCrown } from "./parts/paper-crown";

const BAKE = glazed(DEEP_GOLDEN);
const TOP = galetteTop(BAKE);
const RAYS = 30;

/** Each cut has opened pale in the oven, and the glazed strip beside it has darkened. */
function Sunburst(): VNode {
  const rays = (shift: number): Point[][] =>
    times(RAYS, (ray) =>
      sample(8, (share) =>
        pointOn(TOP, polar(lerp(0.04, 0.99, share), (ray * 360) / RAYS + share * 64 + shift)),
      ),
    );
  const strokes = (shift: number, width: number): string =>
    rays(shift)
      .map((ray) => taper(ray, width, 1))
      .join("");
  return (
    <g>
      <path d={strokes(-2.5, 13)} fill={browning(0.92)} fill-opacity={0.25} />
      <path d={strokes(-1, 7)} fill={browning(0.95)} fill-opacity={0.55} />
      <path d={strokes(0, 5.5)} fill={browning(0.16)} />
      {rays(5)
        .slice(10, 19)
        .map((ray) => (
          <Gloss along={ray.slice(2, 6)} width={3} opacity={0.55} />
        ))}
    </g>
  );
}

const PROFILE: Point[] = [
  ...sample(10, (share) => pointOn(TOP, [share, 0])),
  [GALETTE_RADIUS, TOP.at[1]],
  [GALETTE_RADIUS, 0],
];

const GALETTE: Sliceable = {
  whole: (
    <g>
      <Galette bake={BAKE} />
      <Sunburst />
    </g>
  ),
  profile: PROFILE,
  section: <AlmondSection profile={PROFILE} pastry={27} />,
};

export default function GaletteDesRois({ palette }: HeroProps): VNode {
  return (
    <g>
      <PaperCrown at={[180, 282]} />
      <At at={[565, 500]} scale={1.12}>
        <Plate radius={405} />
        <Opened pastry={GALETTE} cuts={[42, 102]} />
        <Flakes at={[150, 160]} radius={50} />
        <feve.Portion at={[48, 140]} palette={palette} scale={0.68} />
      </At>
    </g>
  );
}
