import type { VNode } from "preact";
import type { Box } from "../../../figure";
import { WholeCitrus } from "../../../ingredients/fruit/whole-citrus";
import { At } from "../../../kit/at";
import { Hand } from "../../../kit/hand";
import type { Point } from "../../../kit/maths";
import { add, ORIGIN } from "../../../kit/maths";
import casserole from "../../../places/casserole";
import type { DrawnPlace } from "../../../places/place";
import type { CitrusName } from "../../../toppings/fruit/citrus";
import { Zest } from "../../../toppings/fruit/zest";
import { GRATER } from "../../../utensils/grater";
import { Wielding } from "../../../utensils/tool";
import type { SceneProps } from "../../scene";
import { stage } from "../../stage";
import { uses } from "../../step-facts";
import { atTheBench } from "../bench";
import { Motion } from "../hands";
import { fallingSpots } from "../shower";

const FRUITS: Record<string, CitrusName> = {
  citron: "lemon",
  "citron-vert": "lime",
  orange: "orange",
};
const BOWL_BOX: Box = { centre: [520, 560], width: 600, height: 370 };
const CONTACT: Point = [540, 350];

function Zesting(props: SceneProps): VNode {
  const fruit = props.ingredients.map(({ id }) => FRUITS[id]).find(Boolean) ?? "lemon";
  const place: DrawnPlace = uses(props, "casserole")
    ? { name: "casserole", ...casserole }
    : props.place;
  const { art, top } = stage({ ...props, place }, BOWL_BOX);
  const threads = fallingSpots({
    from: add(CONTACT, [-10, 40]),
    to: add(top.at, [0, -6]),
    mouth: 50,
    spread: 100,
    count: 30,
  });
  return (
    <g>
      {art}
      {threads.map((at, index) => (
        <Zest at={at} turn={index * 67} scale={0.7} fruit={fruit} shape={index % 4} />
      ))}
      <At at={CONTACT} mirror>
        <Wielding tool={GRATER} on={ORIGIN} slant={-13} />
      </At>
      <Hand pose="hold" at={add(CONTACT, [46, -78])} turn={16}>
        <WholeCitrus at={[-22, 96]} scale={1.45} fruit={fruit} />
      </Hand>
      <Motion from={add(CONTACT, [-270, -150])} by={[140, 32]} bothWays />
    </g>
  );
}

export default atTheBench(Zesting, { none: "cul-de-poule" });
