import type { ComponentChildren, VNode } from "preact";
import type { BakeProps } from "../../forms/viennoiseries/bake";
import { CrumbFace } from "../../forms/viennoiseries/crumb-face";
import { Crust } from "../../forms/viennoiseries/crust";
import { At } from "../../kit/at";
import { CastShadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { blob } from "../../kit/paths";
import { extruded } from "../../kit/silhouettes";

type SliceProps = BakeProps & {
  /** The cut face, centred on the origin. */
  section: readonly Point[];
  thickness: number;
  colour?: string;
  /** Drawn around the cut face. */
  rind?: VNode;
  children?: ComponentChildren;
};

/** A slice that has fallen back from its loaf, with the children set in its crumb. */
export function BreadSlice({
  section,
  thickness,
  bake,
  colour,
  rind,
  children,
}: SliceProps): VNode {
  return (
    <g transform="scale(1 0.62)">
      <CastShadow d={blob(section)} height={14} opacity={0.5} />
      <Crust d={extruded(section, [0, -thickness * 1.6])} bake={bake} depth={10} paleFoot={0} />
      <At at={[0, -thickness * 1.6]}>
        <CrumbFace outline={section} bake={bake} colour={colour}>
          {children}
        </CrumbFace>
        {rind}
      </At>
    </g>
  );
}
