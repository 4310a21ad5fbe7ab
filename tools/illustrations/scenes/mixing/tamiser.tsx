import type { VNode } from "preact";
import { colourLayer } from "../../forms/layers";
import poudre from "../../forms/mixtures/poudre";
import { Aside } from "../../ingredients/aside";
import { Arrow } from "../../kit/arrow";
import { add, type Point } from "../../kit/maths";
import { Table } from "../../kit/table";
import type { Scene, SceneProps } from "../scene";
import { stage } from "../stage";
import { offItsStand } from "./churning";
import { Dust } from "./falling";
import { InStrainer, UNDER_THE_STRAINER } from "./straining";

const BASKET: Point = [470, 318];

function draw(props: SceneProps): VNode {
  const { palette, subject, ingredients } = props;
  const { art, top } = stage(offItsStand(props), UNDER_THE_STRAINER);
  const flour = colourLayer("farine");
  const { colour } = subject?.layers.at(-1) ?? flour;
  return (
    <g>
      <Table palette={palette} linen={false} />
      {art}
      <Dust
        from={add(BASKET, [0, -60])}
        to={[BASKET[0], top.at[1]]}
        colour={colour}
        width={250}
        spread={310}
      />
      <InStrainer
        {...props}
        subject={{ name: "poudre", form: poudre, layers: [{ ...flour, colour }] }}
        at={BASKET}
        scale={0.62}
      />
      <Arrow
        along={[
          [120, 250],
          [180, 260],
          [240, 250],
        ]}
        bothWays
      />
      <Aside ingredients={ingredients} palette={palette} />
    </g>
  );
}

export default { usualPlaces: { none: "cul-de-poule" }, draw } satisfies Scene;
