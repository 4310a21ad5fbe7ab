import type { Figure } from "../../../figure";
import { At, stamp } from "../../../kit/at";
import { darken, mix } from "../../../kit/colour";
import { Gloss } from "../../../kit/light";
import { polar, sample, times } from "../../../kit/maths";
import { radial } from "../../../kit/paint";
import { dot } from "../../../kit/paths";
import { round } from "../../../kit/surface";
import { COLOURS } from "../../../vocabulary/colours";
import { batchOf } from "../../batch";
import { levelFigure } from "../../figures";
import { coloursOf, type DrawnLayer, hasLayer, splitBody } from "../../layers";
import { CutBiscuit, lieOf } from "./cut-biscuit";
import { matterOf } from "./cut-piece";
import { OnFace, onFace, riseOf, Sides } from "./cutout";
import { SHAPES, WINDOW_RADIUS } from "./cutter-shapes";

const THICKNESS = 13;
const JAM = 5;
const SEEDS = times(9, (index) => dot(polar(8 + index * 3, index * 137), 1.3, 0.9)).join("");

type SandwichProps = { colour: string; jam: string; dusted: boolean; tilt?: number };

/** Two fluted biscuits, with jam shining through the upper one. */
export const JamSandwich = stamp(({ colour, jam, dusted, tilt }: SandwichProps) => {
  const biscuit = lieOf({ tilt, thickness: THICKNESS });
  const filled = { ...biscuit, thickness: THICKNESS + JAM };
  const pool = { ...biscuit, thickness: filled.thickness + JAM };
  const glint = sample(5, (share) => onFace(pool, polar(WINDOW_RADIUS * 0.58, 175 + share * 75)));
  return (
    <g>
      <CutBiscuit {...biscuit} shape="fluted" colour={colour} />
      <At at={[0, -riseOf(biscuit)]} scale={0.95}>
        <Sides contours={SHAPES.round} lie={{ ...biscuit, thickness: JAM + 2 }} colour={jam} />
      </At>
      <OnFace lie={pool}>
        <circle
          r={WINDOW_RADIUS * 1.5}
          fill={radial([
            [0, mix(jam, "#ff4a4a", 0.65)],
            [0.5, jam],
            [0.8, darken(jam, 0.3)],
          ])}
        />
        <path d={SEEDS} fill={COLOURS.blond} fill-opacity={0.55} />
      </OnFace>
      <CutBiscuit
        {...biscuit}
        at={[0, -riseOf(filled)]}
        shape="window"
        colour={colour}
        finish={dusted ? "icingSugar" : undefined}
      />
      <Gloss along={glint} width={3.4} />
    </g>
  );
});

function drawPiece(layers: readonly DrawnLayer[]): Figure {
  const [body, ...above] = splitBody(layers, "blond");
  const [jam] = coloursOf(above);
  const dusted = hasLayer(above, "sucre glace");
  if (jam)
    return levelFigure(
      <JamSandwich colour={body.colour} jam={jam.colour} dusted={dusted} />,
      round(100),
      2 * THICKNESS + JAM,
    );
  const lid = (
    <CutBiscuit
      shape="window"
      thickness={THICKNESS}
      colour={body.colour}
      matter={matterOf(body)}
      finish={dusted ? "icingSugar" : undefined}
    />
  );
  return levelFigure(lid, round(100), THICKNESS);
}

export default batchOf({ drawPiece, columns: 3, rows: 2 });
