import type { VNode } from "preact";
import { drawHero } from "../../draw-hero";
import { At } from "../../kit/at";
import { Table } from "../../kit/table";
import { CoffeeCup } from "../../utensils/coffee-cup";
import { Cutlery } from "../../utensils/cutlery";
import type { Scene, SceneProps } from "../scene";

const EATEN_WITH_A_FORK = ["gateaux-classiques", "pates-et-tartes"];

async function draw({ step, palette }: SceneProps): Promise<VNode> {
  const hasFork = EATEN_WITH_A_FORK.includes(step.categoryId);
  return (
    <g>
      <Table palette={{ ...palette, linenSide: "left" }} />
      <CoffeeCup at={[935, 232]} palette={palette} />
      <At at={[-8, 44]} scale={0.93}>
        {await drawHero(step, palette)}
      </At>
      {hasFork && <Cutlery kind="fork" at={[912, 672]} turn={128} />}
    </g>
  );
}

export default { draw } satisfies Scene;
