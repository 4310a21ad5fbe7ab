import type { VNode } from "preact";
import { CUSTARD, GOLDEN, glazed } from "../../forms/viennoiseries/bake";
import { Escargot } from "../../forms/viennoiseries/escargots";
import { Paper } from "../../kit/boards";

const PASTRY = { bake: glazed(GOLDEN), filling: CUSTARD, raisins: true };

export default function PainsAuxRaisins(): VNode {
  return (
    <g>
      <Paper at={[535, 425]} turn={-4} halfWidth={465} halfDepth={540} />
      <Escargot {...PASTRY} at={[690, 305]} scale={1.05} />
      <Escargot {...PASTRY} at={[440, 525]} scale={1.34} />
    </g>
  );
}
