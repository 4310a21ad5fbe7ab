import type { VNode } from "preact";
import { CutBiscuit } from "../../forms/biscuits/cut/cut-biscuit";
import type { ShapeName } from "../../forms/biscuits/cut/cutter-shapes";
import { CinnamonStick } from "../../ingredients/spices/cinnamon";
import { At, Flat } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { Plate } from "../../kit/plate";
import { round } from "../../kit/surface";
import { CitrusSlice } from "../../toppings/fruit/citrus";
import choppedAlmonds from "../../toppings/nuts/amandes-hachees";
import { PLATEFUL } from "./biscuit-props/plateful";

const CUTTERS: ShapeName[] = [
  "diamond",
  "star",
  "fluted",
  "diamond",
  "diamond",
  "heart",
  "diamond",
];

export default function Schwowebredele(): VNode {
  return (
    <g>
      <Plate at={[535, 470]} radius={470} />
      {PLATEFUL.map(({ facing, tilt, ...placement }, index) => (
        <At {...placement}>
          <CutBiscuit
            shape={CUTTERS[index] ?? "diamond"}
            colour={browning(0.58)}
            finish="eggWash"
            facing={facing}
            tilt={tilt}
          />
          <choppedAlmonds.Over
            surface={round(62, { at: [0, -15], scale: 0.62 })}
            progress={1}
            variant={index}
          />
        </At>
      ))}
      <Shadow at={[110, 640]} rx={66} opacity={0.3} />
      <Flat at={[110, 638]}>
        <CitrusSlice fruit="orange" candied />
      </Flat>
      <CinnamonStick at={[180, 695]} turn={12} />
    </g>
  );
}
