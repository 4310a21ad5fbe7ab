import type { VNode } from "preact";
import { CUSTARD, GOLDEN, glazed } from "../../forms/viennoiseries/bake";
import { Escargot } from "../../forms/viennoiseries/escargots";
import { Plate } from "../../kit/plate";

const PASTRY = { bake: glazed(GOLDEN), filling: CUSTARD, raisins: true };

export default function PainsAuxRaisins(): VNode {
  return (
    <g>
      <Plate at={[535, 465]} radius={485} />
      <Escargot {...PASTRY} at={[410, 350]} scale={1.05} />
      <Escargot {...PASTRY} at={[610, 515]} scale={1.28} />
    </g>
  );
}
