import { stamp } from "../../kit/at";
import { Glow, Shadow } from "../../kit/light";
import { circle } from "../../kit/outlines";
import { ballFill, wallFill } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { Texture } from "../../kit/texture";
import { Raspberry } from "../../toppings/fruit/raspberry";
import { SmallBowl } from "../containers/dishes";
import { ingredient } from "../ingredient";

const SORBET = "#d23c5e";
const SKIRT = blob(projectAll(wobble(circle(47, 18), 4), 6));

const Scoop = stamp(() => (
  <Texture of="crust">
    <path d={SKIRT} fill={wallFill(SORBET)} />
    <path d="M-41-14C-46-76 46-76 41-14 30 10-30 10-41-14Z" fill={ballFill(SORBET)} />
    <Glow at={[-14, -42]} rx={22} turn={-30} opacity={0.35} />
  </Texture>
));

export default ingredient({
  colour: SORBET,
  falls: "pieces",
  Piece: () => <Scoop />,
  Portion: ({ palette }) => (
    <g>
      <SmallBowl palette={palette}>
        <Scoop at={[2, -12]} />
        <Scoop at={[-40, 24]} />
        <Scoop at={[40, 28]} />
      </SmallBowl>
      <Shadow at={[82, 36]} rx={20} />
      <Raspberry at={[82, 38]} shape={0} scale={0.75} />
    </g>
  ),
});
