import type { VNode } from "preact";
import { drawHero } from "../../heroes/draw-hero";
import { At } from "../../kit/at";
import { Table } from "../../kit/table";
import { CoffeeCup } from "../../utensils/coffee-cup";
import { Cutlery } from "../../utensils/cutlery";
import type { Scene, SceneProps } from "../scene";

const EATEN_WITH: Record<string, "fork" | "spoon"> = {
  cremes: "spoon",
  "gateaux-classiques": "fork",
  "pates-et-tartes": "fork",
};

async function draw({ step, palette }: SceneProps): Promise<VNode> {
  const cutlery = EATEN_WITH[step.categoryId];
  return (
    <g>
      <Table palette={{ ...palette, linenSide: "left" }} />
      <CoffeeCup at={[935, 232]} palette={palette} />
      <At at={[-112, -14]} scale={1.06}>
        {await drawHero(step, palette)}
      </At>
      {cutlery && <Cutlery kind={cutlery} at={[924, 662]} turn={128} />}
    </g>
  );
}

export default { draw } satisfies Scene;
