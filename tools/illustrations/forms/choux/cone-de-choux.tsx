import { showpieceOf } from "../cone";
import { NougatineBase } from "./nougatine-base";
import { ClosedCone, CONE_HEIGHT, chouxLookOf } from "./rising-cone";

export default showpieceOf(
  CONE_HEIGHT,
  ({ layers }) => (
    <NougatineBase>
      <ClosedCone {...chouxLookOf(layers)} />
    </NougatineBase>
  ),
  [0, -CONE_HEIGHT],
);
