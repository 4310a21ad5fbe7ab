import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { onEllipse } from "../../kit/projection";
import { leanOf } from "../../kit/variants";
import { Cherry } from "../../toppings/fruit/cherry";
import { COLOURS } from "../../vocabulary/colours";
import { Glassware } from "../containers/glassware";
import { BRASS, FULL_JAR, JAR } from "../containers/jar";
import { Lid } from "../containers/lid";
import { type Ingredient, ingredient } from "../ingredient";

const PRESERVED = [14, 42, 70].flatMap((height, layer) =>
  (layer % 2 ? [62, 118] : [30, 150, 90]).map((angle) => onEllipse(42, angle, [0, -height])),
);

/** Cherries under their syrup or their spirit. */
export function preservedCherries(liquid: string, stalk: boolean): Ingredient {
  return ingredient({
    colour: COLOURS.cerise,
    stature: "tall",
    falls: "pieces",
    Piece: () => <Cherry stalk={stalk} scale={0.8} />,
    Portion: () => (
      <At at={[-12, 0]} scale={1.1}>
        <Glassware profile={JAR} contents={{ colour: liquid, level: FULL_JAR, clear: true }}>
          {PRESERVED.map((at, index) => (
            <Cherry at={at} turn={leanOf(index) / 2} scale={0.54} stalk={stalk} />
          ))}
        </Glassware>
        <Lid profile={JAR} colour={BRASS} />
        <Shadow at={[78, 28]} rx={20} />
        <Cherry at={[78, 30]} scale={0.66} stalk={stalk} />
      </At>
    ),
  });
}
