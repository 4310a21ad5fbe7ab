import type { Figure } from "../../../figure";
import { stamp } from "../../../kit/at";
import { darken } from "../../../kit/colour";
import { CastShadow, Glow, Soft, Volume } from "../../../kit/light";
import { add, lerp, polar, sample, sin } from "../../../kit/maths";
import { clip } from "../../../kit/paint";
import { dot } from "../../../kit/paths";
import { round } from "../../../kit/surface";
import { Texture } from "../../../kit/texture";
import { batchOf } from "../../batch";
import { levelFigure } from "../../figures";
import { type DrawnLayer, hasLayer, splitBody } from "../../layers";
import { grains, SNOW } from "../cut/coatings";
import { lieOf } from "../cut/cut-biscuit";
import { matterOf, skewOf } from "../cut/cut-piece";
import { type Lie, onFace } from "../cut/cutout";

const BEND_RADIUS = 76;
const GIRTH = { tip: 13, middle: 27 };

type Props = Partial<Lie> & { colour: string; raw?: boolean; sugared: boolean };

/** A rope of dough, thinner at both ends and bent into a horseshoe. */
export const Crescent = stamp(({ colour, raw, sugared, ...rest }: Props) => {
  const sections = sample(60, (share) => ({
    at: onFace(lieOf(rest), add([0, 22], polar(BEND_RADIUS, lerp(152, 388, share)))),
    radius: lerp(GIRTH.tip, GIRTH.middle, sin(share * 180)),
  }));
  const body = sections.map(({ at, radius }) => dot(at, radius)).join("");
  const back = sections
    .map(({ at, radius }) => dot(add(at, [-2, -radius * 0.36]), radius * 0.74))
    .join("");
  const tips = sections.filter(({ radius }) => radius < GIRTH.tip + 0.5);
  return (
    <g>
      <CastShadow d={body} height={7} opacity={0.45} />
      <Texture of={raw ? "dough" : "crust"}>
        <Volume depth={9} shade={darken(colour, 0.4)} shadeOpacity={0.75}>
          <path d={body} fill={colour} />
        </Volume>
      </Texture>
      <g clip-path={clip(body)} fill={SNOW}>
        {!raw &&
          tips.map(({ at }) => (
            <Glow at={at} rx={36} ry={36} colour={darken(colour, 0.35)} opacity={0.6} />
          ))}
        {sugared && (
          <g>
            <Soft blur={4}>
              <path d={back} fill-opacity={0.86} />
            </Soft>
            <path d={grains(1100, 0.95, "sugar")} fill-opacity={0.85} />
          </g>
        )}
      </g>
    </g>
  );
});

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body, ...above] = splitBody(layers, "biscuit");
  const art = (
    <Crescent
      colour={body.colour}
      raw={matterOf(body) === "raw"}
      sugared={hasLayer(above, "sucre glace")}
      tilt={0.6}
      facing={2 * skewOf(variant)}
    />
  );
  return levelFigure(art, round(100, { halfDepth: 80 }), 44);
}

export default batchOf({ drawPiece, columns: 3, rows: 3 });
