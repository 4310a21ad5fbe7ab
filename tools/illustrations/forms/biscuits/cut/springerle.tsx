import type { Figure } from "../../../figure";
import { At, stamp } from "../../../kit/at";
import { rectangular } from "../../../kit/surface";
import { inTurn } from "../../../kit/variants";
import { COLOURS } from "../../../vocabulary/colours";
import { batchOf } from "../../batch";
import { levelFigure } from "../../figures";
import { coloursOf, type DrawnLayer, splitBody } from "../../layers";
import { Embossing, type Motif } from "./carvings";
import { CutBiscuit, lieOf } from "./cut-biscuit";
import { skewOf } from "./cut-piece";
import { type Lie, riseOf } from "./cutout";

const FOOTPRINT = rectangular(92, 90);
const MOTIFS = ["flower", "heart", "fir", "heart"] as const;
const CAP = 22;
const FOOT = 22;

type SpringerleProps = Partial<Lie> & { colour: string; motif: Motif; risen?: boolean };

/** A moulded square. Once `risen`, it stands on a blond foot. */
export const Springerle = stamp(({ colour, motif, risen, facing, tilt }: SpringerleProps) => {
  const foot = lieOf({ facing, tilt, thickness: risen ? FOOT : 0 });
  const cap = { ...foot, thickness: CAP };
  return (
    <g>
      {risen && <CutBiscuit {...foot} shape="square" colour={COLOURS.biscuit} scale={0.97} />}
      <At at={[0, -riseOf(foot)]}>
        <CutBiscuit {...cap} shape="square" colour={colour} matter="dried" />
        <Embossing lie={cap} colour={colour} motif={motif} />
      </At>
    </g>
  );
});

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body, ...above] = splitBody(layers, "ivoire");
  const [cap] = coloursOf(above);
  const art = (
    <Springerle
      colour={(cap ?? body).colour}
      risen={cap !== undefined}
      motif={inTurn(MOTIFS, variant)}
      facing={skewOf(variant)}
    />
  );
  return levelFigure(art, FOOTPRINT, CAP);
}

export default batchOf({ drawPiece, columns: 3, rows: 2 });
