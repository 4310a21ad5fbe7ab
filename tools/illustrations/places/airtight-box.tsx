import { stamp } from "../kit/at";
import { CLEAR_PLASTIC } from "../kit/clear-plastic";
import { dim, lighten } from "../kit/colour";
import { rectangle } from "../kit/outlines";
import { polygon } from "../kit/paths";
import { project, projectAll } from "../kit/projection";
import { rectangular } from "../kit/surface";
import { enamelFill } from "./enamel";
import { GLASS_EDGE, GLASS_FILL } from "./glassware";
import type { PlaceProps, Vessel } from "./place";
import { LINING, troughOf } from "./trough";

const SIZE = { halfWidth: 390, halfDepth: 330, height: 150, lip: 24 };
const FROSTED = "#cfdfe5";
/** The part of the floor where even a tall sweet stays under the lid. */
const IN_SIGHT = rectangular(370, 280, { at: [0, -92] });
const OUTLINE = rectangle(SIZE.halfWidth + 14, SIZE.halfDepth + 14, 38);
const NEAR_SIDE = OUTLINE.slice(0, OUTLINE.length / 2);
const WALL = polygon([
  ...projectAll(NEAR_SIDE),
  ...projectAll(NEAR_SIDE, SIZE.height).toReversed(),
]);
const LID = polygon(projectAll(OUTLINE, SIZE.height));
const TUB = troughOf({
  ...SIZE,
  inside: FROSTED,
  floor: LINING,
  wallFillOf: () => FROSTED,
  hasEars: false,
});

const Clip = stamp(({ colour }: { colour: string }) => (
  <g>
    <rect x={-74} y={-14} width={148} height={84} rx={18} fill={enamelFill(colour, 80)} />
    <path d="M-48 32H48M-48 48H48" stroke={lighten(colour, 0.4)} stroke-width={5} />
  </g>
));

const Front = stamp(({ palette: { enamel } }: PlaceProps) => (
  <g>
    <path d={WALL} fill={FROSTED} />
    <path d={WALL} fill={GLASS_FILL} stroke={GLASS_EDGE} stroke-opacity={0.6} stroke-width={3} />
    <path
      d={LID}
      transform="translate(0 14)"
      fill="none"
      stroke={dim(enamel, 0.3)}
      stroke-width={28}
    />
    <path
      d={LID}
      fill={CLEAR_PLASTIC}
      fill-opacity={0.7}
      stroke={enamelFill(enamel)}
      stroke-width={28}
    />
    {[-200, 200].map((x) => (
      <Clip at={project([x, SIZE.halfDepth + 14], SIZE.height)} colour={enamel} />
    ))}
  </g>
));

/** A plastic tub, shut by a clear lid with two clips. */
export const AIRTIGHT_BOX: Vessel = {
  ...TUB,
  surfaceAt: () => IN_SIGHT,
  Front,
};
