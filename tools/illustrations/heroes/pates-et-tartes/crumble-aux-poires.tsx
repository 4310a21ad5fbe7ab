import type { VNode } from "preact";
import { CrumbleCrust, Nugget } from "../../forms/dishes/crumble-crust";
import { Level } from "../../forms/mixtures/mixture";
import poire from "../../ingredients/fruit/poire";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { add, distance, type Point } from "../../kit/maths";
import { inset, pathOf, pointOn, round, scatterOn } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { leanOf, shapeOf } from "../../kit/variants";
import { Filled } from "../../places/filled";
import plat from "../../places/plat";
import { Chunk } from "../../toppings/chunk";
import type { HeroProps } from "../hero";
import { LoadedSpoon } from "../parts/loaded-spoon";

const BAKED_PEAR = "#f5d585";
const JUICE = "#b06c22";
const CRUST = plat.surfaceAt(1);
/** Where the first spoonfuls were taken, as `pointOn` reads it. */
const SERVED: Point = [0.42, 0.36];
const SERVED_REACH = 0.47;

function Pears(): VNode {
  const bed = round(190, { at: add(pointOn(CRUST, SERVED), [0, 10]) });
  return (
    <g>
      <Level colour={JUICE} surface={bed} />
      {scatterOn(inset(bed, 16), 20, "pears").map(({ at }, index) => (
        <Chunk
          at={add(at, [0, 14])}
          colour={BAKED_PEAR}
          shape={shapeOf(index)}
          turn={leanOf(index)}
          scale={1.55}
          wet
        />
      ))}
    </g>
  );
}

export default function CrumbleAuxPoires({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[570, 450]}>
        <Filled vessel={plat} palette={palette}>
          <Texture of="sponge">
            <path d={pathOf(plat.surfaceAt(0.9))} fill={browning(0.5)} />
          </Texture>
          <Pears />
          <CrumbleCrust
            surface={{ ...CRUST, dome: 16 }}
            baked
            covers={({ local }) => distance(local, SERVED) > SERVED_REACH}
          />
        </Filled>
        <LoadedSpoon at={add(pointOn(CRUST, SERVED), [56, -14])} turn={-52} scale={1.05}>
          <Chunk at={[-12, 30]} colour={BAKED_PEAR} shape={1} scale={1.8} wet />
          <Nugget at={[20, -24]} shape={4} baked scale={2} />
          <Nugget at={[-14, -12]} shape={2} baked scale={1.6} />
        </LoadedSpoon>
      </At>
      <poire.Portion at={[175, 670]} palette={palette} scale={1.35} />
    </g>
  );
}
