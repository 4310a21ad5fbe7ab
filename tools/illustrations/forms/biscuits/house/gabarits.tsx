import type { Figure } from "../../../figure";
import { At } from "../../../kit/at";
import type { Point } from "../../../kit/maths";
import { Numerals } from "../../../kit/numerals";
import { rectangular } from "../../../kit/surface";
import { GRAPHITE } from "../../../utensils/pencil";
import { COLOURS } from "../../../vocabulary/colours";
import { levelFigure } from "../../figures";
import type { SolidForm } from "../../form";
import { lieOf } from "../cut/cut-biscuit";
import { Cutout, onFace } from "../cut/cutout";
import { PANELS, type PanelName } from "./house-panels";

/** Shortened less than the table is, so that their proportions can be read. */
const CARD = lieOf({ thickness: 4, tilt: 0.8 });

const TEMPLATES: { panel: PanelName; at: Point; sizes: Record<string, Point> }[] = [
  { panel: "roof", at: [230, -130], sizes: { "20 cm": [0, 126], "12 cm": [-188, 0] } },
  { panel: "wall", at: [230, 150], sizes: { "16 cm": [0, 84], "9 cm": [-160, 0] } },
  {
    panel: "back",
    at: [-290, 60],
    sizes: { "14 cm": [0, 196], "9 cm": [-132, 104], "17 cm": [0, -100] },
  },
];
const GABLE_SLOPE: Point = [-140, 20];

function draw(): Figure {
  const art = (
    <g>
      {TEMPLATES.map(({ panel, at, sizes }) => (
        <At at={at}>
          <Cutout
            contours={[PANELS[panel].contours[0]]}
            lie={CARD}
            colour={COLOURS.blanc}
            matter="smooth"
          />
          {Object.entries(sizes).map(([text, spot]) => (
            <Numerals text={text} at={onFace(CARD, spot)} height={32} colour={GRAPHITE} />
          ))}
        </At>
      ))}
    </g>
  );
  return { ...levelFigure(art, rectangular(530, 500), CARD.thickness), workPoint: GABLE_SLOPE };
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
