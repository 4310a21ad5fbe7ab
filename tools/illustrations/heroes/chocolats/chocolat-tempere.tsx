import type { VNode } from "preact";
import { ChocolateBar } from "../../ingredients/chocolate/bar";
import { At, type Placement } from "../../kit/at";
import { LIGHT } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { rectangle, turned } from "../../kit/outlines";
import { linear, warmed } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import marbre from "../../places/marbre";
import { COLOURS } from "../../vocabulary/colours";
import { LooseCrumbs } from "../parts/loose-crumbs";

const CHOCOLATE = warmed(COLOURS["chocolat noir"], 0.06);
const HALF_SQUARE = 23;
const SHEEN = linear(
  [
    [0.15, LIGHT, 0],
    [0.32, LIGHT, 0.26],
    [0.42, LIGHT, 0.03],
    [0.5, LIGHT, 0.14],
    [0.6, LIGHT, 0],
  ],
  20,
);

type Props = Placement & { columns: number; rows: number; facing: number };

/** The shine is what shows that the chocolate was tempered. */
function ShinyBar({ columns, rows, facing, ...placement }: Props): VNode {
  const outline = turned(rectangle(columns * HALF_SQUARE, rows * HALF_SQUARE), facing);
  return (
    <At {...placement} scale={2.2}>
      <CastShadow d={polygon(projectAll(outline))} height={5} opacity={0.6} />
      <ChocolateBar colour={CHOCOLATE} columns={columns} rows={rows} facing={facing} />
      <path d={polygon(projectAll(outline, 12))} fill={SHEEN} />
    </At>
  );
}

export default function ChocolatTempere(): VNode {
  return (
    <g>
      <At at={[540, 450]} scale={1.04}>
        <marbre.Under />
      </At>
      <ShinyBar at={[610, 440]} columns={6} rows={3} facing={18} />
      <ShinyBar at={[470, 365]} columns={5} rows={3} facing={-26} />
      <ShinyBar at={[250, 590]} columns={2} rows={1} facing={22} />
      <ShinyBar at={[480, 620]} columns={1} rows={1} facing={-30} />
      <LooseCrumbs at={[390, 630]} colour={CHOCOLATE} />
    </g>
  );
}
