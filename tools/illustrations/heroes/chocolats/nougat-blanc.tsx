import type { VNode } from "preact";
import { CutThrough, NougatNuts } from "../../forms/sweets/set-nuts";
import { At, Flat } from "../../kit/at";
import { darken } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { type Point, times } from "../../kit/maths";
import { rectangle, turned } from "../../kit/outlines";
import { clip } from "../../kit/paint";
import { line, polygon } from "../../kit/paths";
import { type Band, heightOf, Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { pathOf, rectangular } from "../../kit/surface";
import { inTurn } from "../../kit/variants";
import { parallels, traced } from "../../toppings/finishes/lines";
import { LooseAlmonds } from "../parts/loose-nuts";
import { Platter, SLATE } from "../parts/platter";

const NOUGAT = "#fbf3df";
const WAFER = "#fdfbf5";
const BAR_HEIGHT = 92;
const DOMINO = { halfWidth: 80, halfDepth: 52, height: 30 };

function Nougat({ outline, bands }: { outline: Point[]; bands: Band[] }): VNode {
  return (
    <g>
      <CastShadow d={polygon(projectAll(outline))} height={7} opacity={0.6} />
      <Prism
        outline={outline}
        bands={bands}
        decorate={(wall) => <NougatNuts wall={wall} height={heightOf(bands) - 4} />}
      />
    </g>
  );
}

function Bar(): VNode {
  const top = rectangular(170, 80, { at: [0, -BAR_HEIGHT], turn: -36 });
  const weave = [...parallels(top, 30, 45), ...parallels(top, 30, 135)].map((stroke) =>
    line(traced(top, stroke)),
  );
  return (
    <g>
      <Nougat
        outline={turned(rectangle(top.halfWidth, top.halfDepth), top.turn)}
        bands={[
          { colour: WAFER, height: 4 },
          { colour: NOUGAT, height: BAR_HEIGHT - 8, texture: "dough" },
          { colour: WAFER, height: 4 },
        ]}
      />
      <path
        d={weave.join("")}
        clip-path={clip(pathOf(top))}
        fill="none"
        stroke={darken(NOUGAT, 0.14)}
        stroke-opacity={0.3}
        stroke-width={0.8}
      />
    </g>
  );
}

/** A slice lying on one cut face, so that the other shows its nuts. */
function Domino({ facing }: { facing: number }): VNode {
  const { halfWidth, halfDepth, height } = DOMINO;
  const random = seeded(facing);
  return (
    <g>
      <Nougat
        outline={turned(rectangle(halfWidth, halfDepth), facing)}
        bands={[{ colour: NOUGAT, height, texture: "dough" }]}
      />
      <Flat at={[0, -height]} turn={facing}>
        {times(8, (index) => (
          <CutThrough
            at={[
              ((index % 4) - 1.5) * 37 + random.around(4),
              (index < 4 ? -23 : 23) + random.around(8),
            ]}
            kind={inTurn(["almond", "pistachio", "almond"], index)}
            turn={random.around(180)}
            scale={random.between(0.7, 1)}
          />
        ))}
      </Flat>
    </g>
  );
}

export default function NougatBlanc(): VNode {
  return (
    <g>
      <Platter at={[545, 490]} halfWidth={440} halfDepth={350} facing={-8} colour={SLATE} />
      <At at={[640, 415]} scale={1.55}>
        <Bar />
      </At>
      <At at={[232, 505]} scale={1.35}>
        <Domino facing={24} />
      </At>
      <At at={[400, 625]} scale={1.5}>
        <Domino facing={-14} />
      </At>
      <At at={[740, 580]} scale={1.5}>
        <Domino facing={-32} />
      </At>
      <LooseAlmonds at={[130, 690]} />
    </g>
  );
}
