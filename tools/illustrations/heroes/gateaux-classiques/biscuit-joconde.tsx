import type { VNode } from "preact";
import { SpongeSheet } from "../../forms/cakes/sponge-sheet";
import { At } from "../../kit/at";
import { Paper } from "../../kit/boards";
import { darken } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { lerp, type Point, polar, sample } from "../../kit/maths";
import { polygon } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";
import { inset, rectangular } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { LooseAlmonds } from "../parts/loose-nuts";

const SKIN = "#e8b565";
const SHEET = rectangular(385, 290, { turn: -9 });
const STRIP = { radius: 190, thickness: 24, height: 92 };

/** A strip bent as if to line a ring, which shows how supple the sponge is. */
function BentStrip(): VNode {
  const edge = (offset: number): Point[] =>
    sample(80, (share) =>
      polar(lerp(0.45, 1.15, share) * STRIP.radius + offset, lerp(-90, 410, share)),
    );
  const outline = [...edge(STRIP.thickness), ...edge(0).toReversed()];
  return (
    <g>
      <CastShadow d={polygon(projectAll(outline))} height={14} opacity={0.8} />
      <Prism
        outline={outline}
        bands={[
          { colour: darken(SKIN, 0.06), height: STRIP.height, texture: "crust" },
          { colour: "#fdeeba", height: 3, texture: "sponge" },
        ]}
      />
    </g>
  );
}

export default function BiscuitJoconde(): VNode {
  return (
    <g>
      <At at={[545, 455]}>
        <Paper halfWidth={475} halfDepth={430} />
        <SpongeSheet footprint={SHEET} colour={SKIN} />
        <At at={[-6, -26]}>
          <SpongeSheet footprint={{ ...inset(SHEET, 24), turn: 3 }} colour={COLOURS.blond} />
        </At>
        <At at={[10, -52]}>
          <BentStrip />
        </At>
      </At>
      <LooseAlmonds at={[150, 660]} />
      <LooseCrumbs at={[720, 635]} colour={COLOURS.biscuit} />
    </g>
  );
}
