import { WOOD } from "../../kit/boards";
import { Dollop } from "../../kit/dollop";
import { glazeFill } from "../../kit/paint";
import { COLOURS } from "../../vocabulary/colours";
import { SmallBowl } from "../containers/dishes";
import { LiquidLevel } from "../containers/pot";
import { ingredient } from "../ingredient";

export default ingredient({
  colour: COLOURS.blanc,
  falls: "liquid",
  Portion: ({ palette }) => (
    <SmallBowl palette={palette}>
      <LiquidLevel radius={98} colour={COLOURS.blanc} />
      <path d="M36 8 88-70" stroke={glazeFill(WOOD)} stroke-width={13} />
      <Dollop at={[-4, 16]} colour={COLOURS.blanc} scale={0.68} />
    </SmallBowl>
  ),
});
