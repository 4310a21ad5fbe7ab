import type { Figure } from "../../../figure";
import { stamp } from "../../../kit/at";
import type { Point } from "../../../kit/maths";
import { project } from "../../../kit/projection";
import { rectangular, round } from "../../../kit/surface";
import type { FormProps, SolidForm } from "../../form";
import { splitBody } from "../../layers";
import { lieOf } from "../cut/cut-biscuit";
import { hasLayer, levelFigure, matterOf } from "../cut/cut-piece";
import { Cutout, type Matter, OnFace } from "../cut/cutout";
import { GABLE, PANELS, type PanelName, PanelPiping } from "./house-panels";
import { EAVES_HEIGHT, HouseWalls, inHouse, RIDGE_HEIGHT } from "./house-walls";

const THICKNESS = { card: 3, dough: 16 };
const LAID_OUT: { panel: PanelName; spot: Point }[] = [
  { panel: "roof", spot: [-330, -290] },
  { panel: "roof", spot: [290, -290] },
  { panel: "back", spot: [-470, 230] },
  { panel: "gable", spot: [-30, 230] },
  { panel: "wall", spot: [440, 80] },
  { panel: "wall", spot: [440, 370] },
];

type LyingProps = { panel: PanelName; colour: string; matter: Matter; piped: boolean };

const LyingPanel = stamp(({ panel, colour, matter, piped }: LyingProps) => {
  const lie = lieOf({ thickness: matter === "smooth" ? THICKNESS.card : THICKNESS.dough });
  return (
    <g>
      <Cutout contours={PANELS[panel].contours} lie={lie} colour={colour} matter={matter} />
      <OnFace lie={lie}>{piped && <PanelPiping panel={panel} />}</OnFace>
    </g>
  );
});

/** They lie flat, except on the serving plate, where they are being assembled. White ones are card templates. */
function draw({ layers, place }: FormProps): Figure {
  const [body, ...above] = splitBody(layers, "brun doré");
  const look = { colour: body.colour, piped: hasLayer(above, "filets blancs") };
  if (place === "assiette") {
    const walls = levelFigure(<HouseWalls {...look} />, round(310), EAVES_HEIGHT);
    return {
      ...walls,
      height: RIDGE_HEIGHT,
      workPoint: inHouse([GABLE.halfWidth, 0], EAVES_HEIGHT),
    };
  }
  const art = (
    <g>
      {LAID_OUT.map(({ panel, spot }) => (
        <LyingPanel {...look} at={project(spot)} panel={panel} matter={matterOf(body)} />
      ))}
    </g>
  );
  return {
    ...levelFigure(art, rectangular(690, 500), THICKNESS.dough),
    workPoint: project([150, 260], THICKNESS.dough),
  };
}

export default { kind: "solid", usualPlace: "plaque", draw } satisfies SolidForm;
