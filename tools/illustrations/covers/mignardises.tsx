import type { VNode } from "preact";
import { Cannele } from "../forms/petits-fours/canneles";
import { Financier } from "../forms/petits-fours/lingots";
import { MadeleineShell } from "../forms/petits-fours/madeleines";
import { Palmier } from "../forms/petits-fours/palmiers";
import { MeringueKiss } from "../forms/petits-fours/rosaces";
import { Plate } from "../kit/plate";
import { COLOURS } from "../vocabulary/colours";

export default function MignardisesCover(): VNode {
  return (
    <g>
      <Plate at={[540, 490]} radius={480} />
      <Palmier at={[360, 345]} facing={-10} tip={26} scale={1.4} />
      <Cannele at={[630, 425]} scale={1.55} />
      <MeringueKiss at={[835, 470]} colour={COLOURS.rose} scale={1.25} />
      <MeringueKiss at={[235, 545]} scale={1.2} />
      <Financier at={[740, 590]} facing={-30} scale={1.45} />
      <MadeleineShell at={[465, 555]} facing={-112} rise={26} scale={1.55} />
    </g>
  );
}
