import type { Figure } from "../../../figure";
import { stamp } from "../../../kit/at";
import type { Point } from "../../../kit/maths";
import { project } from "../../../kit/projection";
import { rectangular } from "../../../kit/surface";
import { levelFigure } from "../../figures";
import type { FormProps, SolidForm } from "../../form";
import { splitBody } from "../../layers";
import { lieOf } from "../cut/cut-biscuit";
import { matterOf } from "../cut/cut-piece";
import { Cutout, type Matter, OnFace } from "../cut/cutout";
import { PANELS, type PanelName, PanelPiping } from "./house-panels";
import { houseLookOf } from "./house-walls";

const THICKNESS = 16;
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
  const lie = lieOf({ thickness: THICKNESS });
  return (
    <g>
      <Cutout contours={PANELS[panel].contours} lie={lie} colour={colour} matter={matter} />
      <OnFace lie={lie}>{piped && <PanelPiping panel={panel} />}</OnFace>
    </g>
  );
});

function draw({ layers }: FormProps): Figure {
  const [body] = splitBody(layers, "brun doré");
  const art = (
    <g>
      {LAID_OUT.map(({ panel, spot }) => (
        <LyingPanel
          {...houseLookOf(layers)}
          at={project(spot)}
          panel={panel}
          matter={matterOf(body)}
        />
      ))}
    </g>
  );
  return {
    ...levelFigure(art, rectangular(690, 500), THICKNESS),
    workPoint: project([150, 260], THICKNESS),
  };
}

export default { kind: "solid", usualPlace: "plaque", draw } satisfies SolidForm;
