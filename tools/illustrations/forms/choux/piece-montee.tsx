import type { VNode } from "preact";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { roundWall } from "../../kit/cylinder";
import { round } from "../../kit/surface";
import { perchesOn, showpieceOf } from "../cone";
import { coloursOf, splitBody, Toppings } from "../layers";
import { NougatineBase, Teeth } from "./nougatine-base";
import { Puff } from "./puff";

const CONE = {
  rows: [12, 11, 9, 8, 7, 5, 4],
  radius: 178,
  topRadius: 40,
  rowHeight: 62,
  elevation: 62,
};
const CHOU_SCALE = 0.5;
const SUMMIT = CONE.rows.length * CONE.rowHeight;
const HEIGHT = SUMMIT + 76;
const SLOPE = round(CONE.radius, { at: [0, -40], dome: SUMMIT * 0.7 });

export function Croquembouche({ colour, caramel }: { colour: string; caramel?: string }): VNode {
  const chou = { scale: CHOU_SCALE, colour, icing: caramel };
  return (
    <NougatineBase>
      <Teeth>
        <At at={[0, -20]}>
          <path d={roundWall(CONE.radius, SUMMIT - 20, 20)} fill={browning(0.88)} />
        </At>
        {perchesOn(CONE).map(({ at, pose, row, index }) => (
          <Puff {...chou} at={at} pose={pose} variant={row + index} />
        ))}
        <Puff {...chou} at={[0, 4 - SUMMIT]} variant={0} />
      </Teeth>
    </NougatineBase>
  );
}

export default showpieceOf(HEIGHT, ({ layers }) => {
  const [body, ...above] = splitBody(layers, "doré");
  return (
    <g>
      <Croquembouche colour={body.colour} caramel={coloursOf(above)[0]?.colour} />
      <Toppings layers={above} surface={SLOPE} />
    </g>
  );
});
