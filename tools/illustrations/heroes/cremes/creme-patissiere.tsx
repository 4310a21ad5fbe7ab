import type { VNode } from "preact";
import { colourLayer } from "../../forms/layers";
import creme from "../../forms/mixtures/creme";
import { At } from "../../kit/at";
import { Dollop } from "../../kit/dollop";
import { dot } from "../../kit/paths";
import { PORCELAIN } from "../../kit/plate";
import { scatterOn } from "../../kit/surface";
import { bowlOf } from "../../places/bowl";
import { Filled } from "../../places/filled";
import { VanillaFlower, VanillaPod } from "../../toppings/vanilla";
import type { HeroProps } from "../hero";

const BOWL = bowlOf({ radius: 345, height: 225, inside: PORCELAIN });
const CUSTARD = "#fadf94";

export default function CremePatissiere({ palette }: HeroProps): VNode {
  const surface = BOWL.surfaceAt(0.88);
  const seeds = scatterOn({ ...surface, dome: 60 }, 190).map(({ at }, index) =>
    dot(at, 0.8 + (index % 3) * 0.3),
  );
  return (
    <g>
      <At at={[560, 578]}>
        <Filled vessel={BOWL} palette={palette}>
          <creme.Fill layers={[{ ...colourLayer("vanille"), colour: CUSTARD }]} surface={surface} />
          <Dollop at={surface.at} scale={2} colour={CUSTARD} />
          <path d={seeds.join("")} fill="#4a2c1a" fill-opacity={0.62} />
        </Filled>
      </At>
      <VanillaPod at={[270, 660]} turn={17} mirror />
      <VanillaPod at={[258, 680]} turn={7} mirror />
      <VanillaFlower at={[180, 622]} />
    </g>
  );
}
