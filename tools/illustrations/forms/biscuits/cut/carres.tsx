import type { Figure } from "../../../figure";
import { At, stamp } from "../../../kit/at";
import { rectangular } from "../../../kit/surface";
import { COLOURS } from "../../../vocabulary/colours";
import { batchOf } from "../../batch";
import { coloursOf, type DrawnLayer, splitBody } from "../../layers";
import type { Motif } from "./carvings";
import { Embossing } from "./carvings";
import { CutBiscuit, lieOf } from "./cut-biscuit";
import { cutPiece, facingOf, hasLayer, levelFigure } from "./cut-piece";
import { type Lie, riseOf } from "./cutout";
import { Dab } from "./dab";

const FOOTPRINT = rectangular(92, 90);
const MOTIFS: Motif[] = ["flower", "heart", "fir", "heart"];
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

/** With "rayures" it is moulded, and a second colour rises on the first. Otherwise, that is a spoonful. */
function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body, ...above] = splitBody(layers, "blond");
  const [second] = coloursOf(above);
  if (hasLayer(above, "rayures")) {
    const motif = MOTIFS[variant % MOTIFS.length] ?? "flower";
    return levelFigure(
      <Springerle
        colour={(second ?? body).colour}
        risen={second !== undefined}
        motif={motif}
        facing={facingOf(variant)}
      />,
      FOOTPRINT,
      CAP,
    );
  }
  const filling = second && <Dab colour={second.colour} />;
  return cutPiece({
    look: { shape: "square", thickness: 11 },
    footprint: FOOTPRINT,
    body,
    above,
    variant,
    filling,
  });
}

export default batchOf({ drawPiece, columns: 3, rows: 2 });
