import type { VNode } from "preact";
import { Springerle } from "../../forms/biscuits/cut/carres";
import { Embossing } from "../../forms/biscuits/cut/coatings";
import { Cutout, faceOf } from "../../forms/biscuits/cut/cutout";
import { SHAPES } from "../../forms/biscuits/cut/cutter-shapes";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { rectangle } from "../../kit/outlines";
import { round } from "../../kit/surface";
import aniseed from "../../toppings/grains/graines-d-anis";
import { COLOURS } from "../../vocabulary/colours";
import { EnamelPlate } from "../macarons/parts/stoneware";
import { NIGHT_BLUE } from "./biscuit-props/festive-colours";

const BISCUIT = { colour: COLOURS.ivoire, risen: true, scale: 1.3, tilt: 0.62 };
const PEARWOOD = "#b47a48";
const MOULD = { facing: -10, tilt: 0.72, thickness: 40 };

export default function SpringerleHero(): VNode {
  return (
    <g>
      <EnamelPlate at={[560, 480]} radius={460} colour={NIGHT_BLUE} />
      <At at={[215, 285]} scale={1.15}>
        <Cutout
          contours={[rectangle(112, 112, 12)]}
          lie={MOULD}
          colour={PEARWOOD}
          matter="smooth"
        />
        <path
          d={faceOf(MOULD, SHAPES.square)}
          fill={darken(PEARWOOD, 0.2)}
          stroke={darken(PEARWOOD, 0.4)}
          stroke-width={3}
        />
        <Embossing lie={MOULD} colour={darken(PEARWOOD, 0.5)} motif="flower" />
      </At>
      <aniseed.Over surface={round(350, { at: [560, 490] })} progress={1} variant={0} />
      <Springerle {...BISCUIT} at={[530, 385]} motif="heart" facing={8} />
      <Springerle {...BISCUIT} at={[810, 465]} motif="fir" facing={16} />
      <Springerle {...BISCUIT} at={[320, 545]} motif="fir" facing={-14} />
      <Springerle {...BISCUIT} at={[590, 580]} motif="flower" facing={-6} tilt={0.8} scale={1.4} />
    </g>
  );
}
