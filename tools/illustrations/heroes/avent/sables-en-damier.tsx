import type { VNode } from "preact";
import { Chequered } from "../../forms/biscuits/cut/damiers";
import { Plate } from "../../kit/plate";
import { COLOURS } from "../../vocabulary/colours";
import { FirSprig } from "./parts/fir-sprig";

export const DAMIER = {
  light: COLOURS.biscuit,
  dark: COLOURS.cacao,
  matter: "baked",
  thickness: 20,
  darkCorners: true,
} as const;
const SCALE = 1.3;
const STACK_FACINGS = [24, 36, 18, 30, 42, 26];

export default function SablesEnDamier(): VNode {
  return (
    <g>
      <Plate at={[535, 485]} radius={465} />
      <Chequered {...DAMIER} at={[735, 420]} scale={SCALE} facing={-20} darkCorners={false} />
      {STACK_FACINGS.map((facing, storey) => (
        <Chequered
          {...DAMIER}
          at={[420, 405 - storey * DAMIER.thickness * SCALE]}
          scale={SCALE}
          facing={facing}
          darkCorners={storey % 2 === 1}
        />
      ))}
      <Chequered {...DAMIER} at={[320, 570]} scale={SCALE} facing={-16} darkCorners={false} />
      <Chequered {...DAMIER} at={[625, 545]} scale={SCALE * 1.06} facing={14} tilt={0.8} />
      <FirSprig at={[130, 685]} turn={205} scale={0.85} />
    </g>
  );
}
