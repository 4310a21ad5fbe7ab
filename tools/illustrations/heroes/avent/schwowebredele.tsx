import type { VNode } from "preact";
import { CutBiscuit } from "../../forms/biscuits/cut/cut-biscuit";
import type { ShapeName } from "../../forms/biscuits/cut/cutter-shapes";
import { CinnamonStick } from "../../ingredients/spices/cinnamon";
import { At } from "../../kit/at";
import { Board, Paper } from "../../kit/boards";
import { browning, mix } from "../../kit/colour";
import { round } from "../../kit/surface";
import amandesHachees from "../../toppings/nuts/amandes-hachees";
import { COLOURS } from "../../vocabulary/colours";
import { LooseCitrusSlice } from "../parts/loose-fruit";
import { PLATEFUL } from "./parts/plateful";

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
      <Board at={[535, 455]} halfWidth={455} halfDepth={440} />
      <Paper at={[535, 455]} turn={-3} halfWidth={415} halfDepth={390} />
      {PLATEFUL.map(({ facing, tilt, ...placement }, index) => (
        <At {...placement}>
          <CutBiscuit
            shape={CUTTERS[index] ?? "diamond"}
            colour={mix(browning(0.6), COLOURS.noisette, 0.25)}
            finish="eggWash"
            facing={facing}
            tilt={tilt}
          />
          <amandesHachees.Over
            surface={round(68, { at: [0, -15], scale: 0.72 })}
            progress={1}
            variant={index}
          />
        </At>
      ))}
      <LooseCitrusSlice at={[110, 644]} fruit="orange" candied />
      <CinnamonStick at={[180, 695]} turn={12} />
    </g>
  );
}
