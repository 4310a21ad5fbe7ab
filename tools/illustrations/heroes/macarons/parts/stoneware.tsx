import { At, stamp } from "../../../kit/at";
import { dim, lighten } from "../../../kit/colour";
import { Disc } from "../../../kit/cylinder";
import { CastShadow, Gloss, Glow, Shadow } from "../../../kit/light";
import { rectangle, turned } from "../../../kit/outlines";
import { linear } from "../../../kit/paint";
import { polygon } from "../../../kit/paths";
import { Prism } from "../../../kit/prism";
import { arc, projectAll } from "../../../kit/projection";

// Dark ware, which pale shells need behind them. Food stands at the origin of each.

const SLATE = "#4d535b";
const SLATE_THICKNESS = 14;

export const Slate = stamp(({ facing }: { facing: number }) => {
  const outline = turned(rectangle(400, 250, 14), facing);
  return (
    <At at={[0, SLATE_THICKNESS]}>
      <CastShadow d={polygon(projectAll(outline))} />
      <Prism
        outline={outline}
        bands={[{ colour: SLATE, height: SLATE_THICKNESS, texture: "dough" }]}
      />
      <Glow at={[-150, 0]} rx={230} ry={80} turn={facing / 2} opacity={0.12} />
    </At>
  );
});

export const EnamelPlate = stamp(({ radius, colour }: { radius: number; colour: string }) => (
  <g>
    <Shadow at={[0, 12]} rx={radius * 0.92} />
    <Disc at={[0, 6]} radius={radius - 4} fill={dim(colour, 0.35)} />
    <Disc
      at={[0, -14]}
      radius={radius}
      fill={linear(
        [
          [0.1, dim(colour, 0.3)],
          [1, lighten(colour, 0.3)],
        ],
        60,
      )}
      stroke={lighten(colour, 0.7)}
      stroke-width={5}
    />
    <Disc
      at={[0, -4]}
      radius={radius * 0.92}
      fill={linear(
        [
          [0, lighten(colour, 0.18)],
          [1, colour],
        ],
        50,
      )}
    />
    <Gloss along={arc(radius * 0.955, -20, 40, [0, -10])} width={4} opacity={0.5} />
  </g>
));
