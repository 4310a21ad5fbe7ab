import type { Box } from "../../figure";
import type { Point } from "../../kit/maths";
import { Table } from "../../kit/table";
import { GlovedHand } from "../../utensils/gloved-hand";
import { WaterBath } from "../heat/water-bath";
import { StepTimer } from "../readings";
import type { Scene } from "../scene";

const DISH_BOX: Box = { centre: [560, 480], width: 820, height: 520 };
const PAN_HANDLE: Point = [195, 275];

export default {
  usualPlaces: { mixture: "casserole" },
  draw: (props) => (
    <g>
      <Table palette={props.palette} linen={false} />
      <WaterBath {...props} box={DISH_BOX} />
      <GlovedHand pose="grip" at={PAN_HANDLE} turn={27} scale={0.8} mirror />
      <StepTimer {...props} />
    </g>
  ),
} satisfies Scene;
