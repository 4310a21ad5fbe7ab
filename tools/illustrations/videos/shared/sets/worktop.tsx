import type { ComponentChildren, VNode } from "preact";
import { FlourDust } from "../../../forms/doughs/flour-dust";
import { At, type Placement } from "../../../kit/at";
import { mix } from "../../../kit/colour";
import type { Palette } from "../../../kit/palette";
import { Table } from "../../../kit/table";

type Props = Placement & { palette: Palette; floured?: boolean; children: ComponentChildren };

/** A bare table, a shade deeper than the recipes' so that raw dough stands out, and the work on it. */
export function Worktop({ palette, floured = false, children, ...placement }: Props): VNode {
  const table = mix(palette.table, palette.enamel, 0.2);
  return (
    <g>
      <Table palette={{ ...palette, table }} linen={false} />
      <At {...placement}>
        {floured && <FlourDust radius={470} opacity={0.5} />}
        {children}
      </At>
    </g>
  );
}
