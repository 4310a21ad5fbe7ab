import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { SHADOW } from "../../../kit/colour";
import { Hand } from "../../../kit/hand";
import { Glow } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { add, ORIGIN, polar } from "../../../kit/maths";
import { clip } from "../../../kit/paint";
import type { Palette } from "../../../kit/palette";
import { polygon, taper } from "../../../kit/paths";
import { HEIGHT, WIDTH } from "../../../kit/svg";
import { DOUGH_SCRAPER_HEIGHT, DoughScraper } from "../../../utensils/scrapers";
import type { Tool } from "../../../utensils/tool";
import { Wielding } from "../../../utensils/tool";

type Props = { tool: Tool; on: Point; slant?: number; reach?: number };

const SUNK = 20;
const CUT_SLANT = -9;

/** A blade sunk in a slit that runs `reach` either side of a point. */
export function Cut({ tool, on, slant = -20, reach = 120 }: Props): VNode {
  const onSlit = (offset: number): Point => add(on, polar(offset, CUT_SLANT));
  const above = polygon([[0, 0], [WIDTH, 0], [WIDTH, HEIGHT], onSlit(reach + 60), onSlit(-WIDTH)]);
  return (
    <g>
      <Glow
        at={add(on, [24, 8])}
        rx={reach * 1.4}
        ry={20}
        turn={CUT_SLANT}
        colour={SHADOW}
        opacity={0.3}
      />
      <g clip-path={clip(above)}>
        <Wielding tool={tool} on={add(on, [-SUNK, SUNK])} slant={slant} />
      </g>
      <path d={taper([onSlit(-reach), on, onSlit(reach)], 5)} fill={SHADOW} fill-opacity={0.55} />
    </g>
  );
}

/** A corne pushed down into dough. */
export function Dividing({ on, palette }: { on: Point; palette: Palette }): VNode {
  return (
    <At at={on} turn={CUT_SLANT} scale={0.9}>
      <Glow at={[10, 6]} rx={150} ry={22} colour={SHADOW} opacity={0.35} />
      <g clip-path={clip("M-200-300H200V0H-200Z")}>
        <DoughScraper at={[0, 30]} colour={palette.enamel} />
      </g>
      <path d={taper([[-125, 0], ORIGIN, [125, 0]], 6)} fill={SHADOW} fill-opacity={0.5} />
      <Hand pose="fist" at={[34, -DOUGH_SCRAPER_HEIGHT + 10]} turn={-44} />
    </At>
  );
}
