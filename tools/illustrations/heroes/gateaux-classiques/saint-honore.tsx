import type { VNode } from "preact";
import { CARAMEL } from "../../forms/choux/cap";
import { Puff } from "../../forms/choux/puff";
import { CREAM_TOP, SaintHonore } from "../../forms/choux/saint-honore";
import { colourLayer } from "../../forms/layers";
import { At } from "../../kit/at";
import { add } from "../../kit/maths";
import { Plate } from "../../kit/plate";
import { COLOURS } from "../../vocabulary/colours";

export default function SaintHonoreOnItsPlate(): VNode {
  return (
    <At at={[535, 512]}>
      <Plate radius={455} />
      <At scale={1.14}>
        <SaintHonore colour={COLOURS.doré} caramel={CARAMEL} cream={colourLayer("ivoire")} />
        <Puff at={add(CREAM_TOP.at, [0, -56])} scale={0.62} variant={1} icing={CARAMEL} />
      </At>
    </At>
  );
}
