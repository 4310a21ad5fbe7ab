import type { VNode } from "preact";
import { CutBiscuit } from "../../forms/biscuits/cut/cut-biscuit";
import { CinnamonStick } from "../../ingredients/spices/cinnamon";
import { COLOURS } from "../../vocabulary/colours";
import { EnamelPlate } from "../parts/enamel-plate";
import { NIGHT_BLUE } from "./parts/festive-colours";
import { PLATEFUL } from "./parts/plateful";

export const CINNAMON_STAR = {
  shape: "star",
  colour: COLOURS.épices,
  icing: COLOURS.blanc,
  thickness: 30,
} as const;

export default function EtoilesALaCannelle(): VNode {
  return (
    <g>
      <EnamelPlate at={[535, 460]} radius={475} colour={NIGHT_BLUE} />
      {PLATEFUL.map((pose) => (
        <CutBiscuit {...CINNAMON_STAR} {...pose} scale={pose.scale * 0.9} />
      ))}
      <CinnamonStick at={[140, 655]} turn={32} />
      <CinnamonStick at={[135, 695]} turn={12} />
    </g>
  );
}
