import { At, stamp } from "../../kit/at";
import { CastShadow } from "../../kit/light";
import { rectangle, turned } from "../../kit/outlines";
import { polygon } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";

export const SLATE = "#474d55";

const THICKNESS = 14;

type Props = { halfWidth: number; halfDepth: number; facing: number; colour: string };

/** A slab of slate or stoneware, set at an angle to follow a long loaf. Food stands at its origin. */
export const Platter = stamp(({ halfWidth, halfDepth, facing, colour }: Props) => {
  const outline = turned(rectangle(halfWidth, halfDepth, 90), facing);
  return (
    <At at={[0, THICKNESS]}>
      <CastShadow d={polygon(projectAll(outline))} />
      <Prism outline={outline} bands={[{ colour, height: THICKNESS }]} />
    </At>
  );
});
