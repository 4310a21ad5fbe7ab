import type { Figure } from "../../figure";
import { Shadow } from "../../kit/light";
import { ORIGIN } from "../../kit/maths";
import { pointOn, round } from "../../kit/surface";
import { batchOf } from "../batch";
import { coloursOf, type DrawnLayer, hasLayer, splitBody, Toppings } from "../layers";
import {
  CHOU_HEIGHT,
  CHOU_RADIUS,
  isRawPaste,
  RAW_CHOU_HEIGHT,
  RAW_CHOU_RADIUS,
  RawChou,
} from "./chou";
import { CROWN, Puff } from "./puff";

const RAW_CROWN = round(66, { at: [0, -24], dome: 36 });

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body, ...above] = splitBody(layers, "doré");
  const raw = isRawPaste(body);
  const top = raw ? RAW_CROWN : CROWN;
  const craquelin = !raw && hasLayer(above, "craquelin");
  const loose = craquelin ? above.filter(({ name }) => name !== "craquelin") : above;
  const art = (
    <g>
      {raw ? (
        <g>
          <Shadow rx={RAW_CHOU_RADIUS * 0.92} />
          <RawChou colour={body.colour} />
        </g>
      ) : (
        <Puff
          variant={variant}
          colour={body.colour}
          craquelin={craquelin}
          icing={coloursOf(above)[0]?.colour}
        />
      )}
      <Toppings layers={loose} surface={top} variant={variant} />
    </g>
  );
  return {
    art,
    footprint: round(CHOU_RADIUS),
    height: raw ? RAW_CHOU_HEIGHT : CHOU_HEIGHT,
    top,
    workPoint: pointOn(top, ORIGIN),
  };
}

export default batchOf({ drawPiece, columns: 4, rows: 3 });
