import { stamp } from "../../kit/at";
import { lighten, mix, SHADOW } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { glazeFill, metalFill, STEEL, topFill } from "../../kit/paint";
import { specks } from "../../kit/shading";
import { type Grain, PowderCone } from "../powder-cone";

const SPOON =
  "M-52 0C-52-30-24-42 4-38 30-34 42-12 60-9L160-12C176-12 176 12 160 12L60 9C42 12 30 34 4 38-24 42-52 30-52 0Z";
const BEECH = "#efd6a8";
const LYING = "scale(1 0.62)rotate(-28)";

type Props = { colour: string; grain?: Grain; steel?: boolean };

/** A heaped spoon, its bowl on the origin and its handle 150 to the right. */
export const Spoonful = stamp(({ colour, grain, steel = false }: Props) => {
  const material = steel ? STEEL : BEECH;
  return (
    <g>
      <g transform={LYING}>
        <CastShadow d={SPOON} height={7} />
      </g>
      <ellipse cy={-4} rx={46} ry={27} fill={glazeFill(mix(material, SHADOW, 0.25))} />
      <path d={SPOON} transform={`translate(0 -8)${LYING}`} fill={mix(material, SHADOW, 0.42)} />
      <path
        d={SPOON}
        transform={`translate(0 -13)${LYING}`}
        fill={steel ? metalFill(lighten(STEEL, 0.4), 160) : topFill(BEECH)}
      />
      <PowderCone at={[-5, -13]} colour={colour} grain={grain} radius={39} height={38} />
      <path d={specks({ at: [26, 28], rx: 52, ry: 9 }, 36, 1.1)} fill={colour} />
    </g>
  );
});
