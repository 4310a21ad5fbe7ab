import type { VNode } from "preact";
import choux from "../../forms/choux/choux";
import { colourLayer } from "../../forms/layers";
import { At, stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { times } from "../../kit/maths";
import { rectangle, turned } from "../../kit/outlines";
import { polygon } from "../../kit/paths";
import { type Band, heightOf, Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";
import { Texture } from "../../kit/texture";
import { Slate } from "../parts/platter";
import { PipedWave } from "./parts/piped";

const CHIBOUST = "#fcefc9";
const FACING = -20;
const [HALF_LENGTH, HALF_DEPTH] = [350, 165];

const LEAVES = times(
  9,
  (index): Band => ({ colour: browning(index % 2 === 0 ? 0.52 : 0.24), height: 6 }),
);

/** A band of puff pastry under a wave of cream. */
function CreamBand(): VNode {
  const outline = turned(rectangle(HALF_LENGTH, HALF_DEPTH), FACING);
  return (
    <g>
      <CastShadow d={polygon(projectAll(outline))} />
      <Texture of="crust">
        <Prism outline={outline} bands={LEAVES} waver={2} />
      </Texture>
      <PipedWave
        at={[0, -heightOf(LEAVES)]}
        colour={CHIBOUST}
        halfLength={310}
        halfWidth={118}
        swings={4.5}
        facing={FACING}
      />
    </g>
  );
}

const CaramelChou = stamp(({ shape }: { shape: number }) => (
  <At scale={0.78}>
    {choux.drawPiece?.([colourLayer("doré"), colourLayer("caramel")], shape).art}
  </At>
));

export default function CremeChiboust(): VNode {
  return (
    <g>
      <At at={[545, 470]} scale={1.1}>
        <Slate facing={FACING} />
        <CreamBand />
      </At>
      <CaramelChou at={[150, 300]} shape={0} />
      <CaramelChou at={[300, 250]} shape={1} />
    </g>
  );
}
