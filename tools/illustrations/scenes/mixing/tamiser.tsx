import type { VNode } from "preact";
import { colourLayer } from "../../forms/layers";
import { Dust } from "../../forms/mixtures/falling";
import { Aside } from "../../ingredients/aside";
import { Arrow } from "../../kit/arrow";
import { add, type Point } from "../../kit/maths";
import { Table } from "../../kit/table";
import { plainMixture } from "../plain-mixtures";
import type { Scene, SceneProps } from "../scene";
import { offItsStand, stage } from "../stage";
import { InStrainer, UNDER_THE_STRAINER } from "./straining";

const BASKET: Point = [470, 318];

function draw(props: SceneProps): VNode {
  const { palette, subject, ingredients } = props;
  const { art, top } = stage(offItsStand(props), UNDER_THE_STRAINER);
  const { colour } = subject?.layers.at(-1) ?? colourLayer("farine");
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
      <InStrainer {...props} subject={plainMixture("poudre", colour)} at={BASKET} scale={0.62} />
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
