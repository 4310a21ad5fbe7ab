import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { rectangle, turned } from "../../kit/outlines";
import { Prism } from "../../kit/prism";
import { Chunk } from "../../toppings/chunk";
import { Almond } from "../../toppings/nuts/almond";
import { COLOURS } from "../../vocabulary/colours";
import { Wrapper } from "../containers/wrapper";
import { ingredient } from "../ingredient";

const PASTE = "#f2dfb2";
const LOAVES = [
  { at: [20, -26], colour: COLOURS.pistache },
  { at: [0, -4], colour: PASTE },
  { at: [-20, 18], colour: COLOURS.rose },
] as const;
const FACING = 24;

export default ingredient({
  colour: PASTE,
  stature: "low",
  falls: "pieces",
  Piece: ({ variant }) => <Chunk colour={PASTE} shape={variant} scale={1.4} rough />,
  Portion: () => (
    <g>
      <Wrapper halfWidth={94} halfDepth={92} facing={FACING} />
      <Shadow at={[4, 0]} rx={82} opacity={0.25} />
      {LOAVES.map(({ at, colour }) => (
        <At at={at}>
          <Prism
            outline={turned(rectangle(68, 23, 9), FACING)}
            bands={[{ colour, height: 34, texture: "dough" }]}
          />
        </At>
      ))}
      <Shadow at={[0, -38]} rx={22} ry={9} />
      <Almond at={[0, -45]} shape={0} turn={10} scale={0.7} />
    </g>
  ),
});
