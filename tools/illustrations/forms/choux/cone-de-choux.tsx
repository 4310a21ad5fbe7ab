import { showpieceOf } from "../cone";
import { NougatineBase } from "./nougatine-base";
import { ClosedCone, CONE_HEIGHT, lookOf } from "./rising-cone";

export default showpieceOf(
  CONE_HEIGHT,
  ({ layers }) => (
    <NougatineBase>
      <ClosedCone {...lookOf(layers)} />
    </NougatineBase>
  ),
  [0, -CONE_HEIGHT],
);
