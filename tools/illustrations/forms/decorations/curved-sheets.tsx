import type { VNode } from "preact";
import { lightOn, Mesh, type MeshSize, meshOf, towardsViewer } from "../../kit/mesh";
import type { Vertex } from "../../kit/space";

/** A thin, curved sheet. Both of its coordinates run from 0 to 1. */
export type CurvedSheet = {
  vertexAt(across: number, up: number): Vertex;
  /** `light` runs from -1, facing away from the light, to 1, facing it. */
  colourAt(light: number, across: number, up: number): string;
};

type Props = { sheets: readonly CurvedSheet[]; facets: MeshSize };

/** Sheets that wrap around one another, each lit on whichever side is seen. */
export function CurvedSheets({ sheets, facets }: Props): VNode {
  const coloured = sheets.flatMap(({ vertexAt, colourAt }) =>
    meshOf(vertexAt, facets).map(({ corners, normal, u, v }) => {
      const side = towardsViewer(normal) < 0 ? -1 : 1;
      return { corners, colour: colourAt(side * lightOn(normal), u, v) };
    }),
  );
  return <Mesh facets={coloured} stroke-width={0.9} />;
}
