import type { VNode } from "preact";
import { CutBiscuit } from "../forms/biscuits/cut/cut-biscuit";
import { Chequered } from "../forms/biscuits/cut/damiers";
import { JamSandwich } from "../forms/biscuits/cut/lunettes";
import { Crescent } from "../forms/biscuits/shaped/lunes";
import { Spritz } from "../forms/biscuits/shaped/serpentins";
import { BRUN } from "../heroes/avent/bruns-de-bale";
import { CINNAMON_STAR } from "../heroes/avent/etoiles-a-la-cannelle";
import { ChristmasTin } from "../heroes/avent/parts/christmas-tin";
import { FIR_GREEN } from "../heroes/avent/parts/festive-colours";
import { FirSprig } from "../heroes/avent/parts/fir-sprig";
import { DAMIER } from "../heroes/avent/sables-en-damier";
import { SPITZBUB } from "../heroes/avent/spitzbuben";
import { At } from "../kit/at";
import { COLOURS } from "../vocabulary/colours";

const PROPPED = 0.74;

export default function AventCover(): VNode {
  return (
    <g>
      <FirSprig at={[150, 620]} turn={165} />
      <FirSprig at={[930, 620]} turn={15} />
      <At at={[540, 340]} scale={1.13}>
        <ChristmasTin colour={FIR_GREEN}>
          <CutBiscuit
            at={[-105, -95]}
            shape="fir"
            colour={COLOURS.blond}
            finish="eggWash"
            tilt={0.84}
            turn={-14}
          />
          <Chequered {...DAMIER} at={[110, -85]} tilt={PROPPED} facing={20} scale={0.9} />
          <CutBiscuit {...BRUN} at={[-238, 5]} tilt={PROPPED} turn={-16} />
          <Spritz at={[235, 20]} colour={COLOURS.blond} tilt={PROPPED} facing={-35} dipped />
          <Crescent at={[-150, 120]} colour={COLOURS.biscuit} tilt={PROPPED} facing={14} sugared />
          <CutBiscuit {...CINNAMON_STAR} at={[-25, 10]} tilt={0.8} facing={-8} />
          <JamSandwich {...SPITZBUB} at={[105, 110]} tilt={PROPPED} turn={-8} />
        </ChristmasTin>
      </At>
    </g>
  );
}
