import type { ComponentChildren, VNode } from "preact";
import { FlourDust } from "../../forms/doughs/flour-dust";
import { At, type Placement } from "../../kit/at";
import { mix } from "../../kit/colour";
import type { Palette } from "../../kit/palette";
import { Table } from "../../kit/table";
import { COLOURS } from "../../vocabulary/colours";

export const DOUGH = COLOURS["pâte crue"];
/** Yellower than life, so that it shows against the dough. */
export const BUTTER = "#fadb6c";
export const FLOUR = "#fbf6ea";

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
