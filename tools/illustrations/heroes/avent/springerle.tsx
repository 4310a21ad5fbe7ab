import type { VNode } from "preact";
import { Embossing } from "../../forms/biscuits/cut/carvings";
import { lieOf } from "../../forms/biscuits/cut/cut-biscuit";
import { faceOf } from "../../forms/biscuits/cut/cutout";
import { SHAPES } from "../../forms/biscuits/cut/cutter-shapes";
import { Springerle } from "../../forms/biscuits/cut/springerle";
import { At } from "../../kit/at";
import { Board, WOOD } from "../../kit/boards";
import { darken } from "../../kit/colour";
import { round } from "../../kit/surface";
import grainesDAnis from "../../toppings/grains/graines-d-anis";
import { COLOURS } from "../../vocabulary/colours";
import { EnamelPlate } from "../parts/enamel-plate";
import { NIGHT_BLUE } from "./parts/festive-colours";

const BISCUIT = { colour: COLOURS.ivoire, risen: true, scale: 1.3, tilt: 0.62 };
const MOULD = lieOf({ thickness: 0 });

export default function SpringerleHero(): VNode {
  return (
    <g>
      <At at={[225, 205]} turn={-10}>
        <Board halfWidth={165} halfDepth={165} />
        <At scale={1.5}>
          <path
            d={faceOf(MOULD, SHAPES.square)}
            fill={darken(WOOD, 0.14)}
            stroke={darken(WOOD, 0.34)}
            stroke-width={2}
          />
          <Embossing lie={MOULD} colour={darken(WOOD, 0.45)} motif="flower" />
        </At>
      </At>
      <EnamelPlate at={[560, 500]} radius={460} colour={NIGHT_BLUE} />
      <grainesDAnis.Over surface={round(350, { at: [560, 490] })} progress={1} variant={0} />
      <Springerle {...BISCUIT} at={[545, 400]} motif="heart" facing={8} />
      <Springerle {...BISCUIT} at={[815, 490]} motif="fir" facing={16} />
      <Springerle {...BISCUIT} at={[320, 545]} motif="fir" facing={-14} />
      <Springerle {...BISCUIT} at={[590, 580]} motif="flower" facing={-6} tilt={0.8} scale={1.4} />
    </g>
  );
}
