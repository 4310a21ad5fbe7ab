import type { VNode } from "preact";
import { CUSTARD, GOLDEN, glazed } from "../../forms/viennoiseries/bake";
import { Suisse } from "../../forms/viennoiseries/plies";
import { Shadow } from "../../kit/light";
import { Plate } from "../../kit/plate";
import { round, scatterOn } from "../../kit/surface";
import { ChocolateChip } from "../../toppings/sweets/chocolate";

const PASTRY = { bake: glazed(GOLDEN), filling: CUSTARD, chips: true };

export default function BriochesSuisses(): VNode {
  return (
    <g>
      <Plate at={[535, 460]} radius={480} />
      <Suisse {...PASTRY} at={[590, 338]} scale={0.98} />
      <Suisse {...PASTRY} at={[505, 545]} scale={1.05} />
      {scatterOn(round(70, { at: [150, 680] }), 6).map(({ at }) => (
        <g>
          <Shadow at={at} rx={14} />
          <ChocolateChip at={at} scale={1.2} />
        </g>
      ))}
    </g>
  );
}
