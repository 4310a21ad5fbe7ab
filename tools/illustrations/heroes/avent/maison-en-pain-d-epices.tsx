import type { VNode } from "preact";
import { SNOW } from "../../forms/biscuits/cut/coatings";
import { GingerbreadHouse } from "../../forms/biscuits/house/maison";
import { At } from "../../kit/at";
import { Glow } from "../../kit/light";
import { specks } from "../../kit/shading";
import { COLOURS } from "../../vocabulary/colours";
import { EnamelPlate } from "../parts/enamel-plate";
import { NIGHT_BLUE } from "./parts/festive-colours";
import { FirSprig } from "./parts/fir-sprig";

export default function MaisonEnPainDEpices(): VNode {
  return (
    <g>
      <At at={[540, 592]}>
        <EnamelPlate radius={360} colour={NIGHT_BLUE} />
        <Glow rx={360} colour={SNOW} opacity={1} />
        <path d={specks({ rx: 310, ry: 150 }, 1200, 1.1, 0)} fill={SNOW} fill-opacity={0.8} />
        <GingerbreadHouse
          scale={0.78}
          colour={COLOURS["brun doré"]}
          piped
          ridge
          icicles
          sweets
          snow
        />
      </At>
      <FirSprig at={[135, 690]} turn={205} scale={0.85} />
    </g>
  );
}
