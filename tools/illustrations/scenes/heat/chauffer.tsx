import type { VNode } from "preact";
import { Bubbles } from "../../forms/mixtures/bubbles";
import { Steam } from "../../kit/steam";
import { clipAbove, inset, type Surface } from "../../kit/surface";
import { Table } from "../../kit/table";
import type { FormName } from "../../vocabulary/forms";
import type { Scene, SceneProps } from "../scene";
import { stage } from "../stage";
import { Burner } from "./burner";
import { Cooking, HOB_BOX } from "./cooking";

/** A syrup boils all over, milk simmers at the edge, and anything thick lets out a few slow bubbles. */
const BOILS: Partial<Record<FormName, { count: number; largest: number; hole: number }>> = {
  sirop: { count: 120, largest: 27, hole: 0.1 },
  liquide: { count: 90, largest: 16, hole: 0.8 },
  compote: { count: 22, largest: 26, hole: 0 },
  crème: { count: 7, largest: 34, hole: 0 },
  appareil: { count: 16, largest: 20, hole: 0.5 },
};

const SIMMER_CELSIUS = 90;
const STEAM_CELSIUS = 55;

function Boil({ subject, top }: SceneProps & { top: Surface }): VNode | null {
  const boil = subject && BOILS[subject.name];
  const body = subject?.layers[0];
  if (!boil || !body) return null;
  return (
    <Bubbles {...boil} colour={body.colour} surface={{ ...inset(top, 10), hole: boil.hole }} />
  );
}

function draw(props: SceneProps): VNode {
  const { art, top, rim, footprint } = stage(props, HOB_BOX);
  const celsius = props.step.celsius ?? SIMMER_CELSIUS;
  // Frying oil lies still: if it bubbles or smokes, it is wet or too hot.
  const isWatery = props.subject?.layers[0]?.name !== "huile";
  return (
    <g>
      <Table palette={props.palette} linen={false} />
      <Burner under={footprint} />
      {art}
      <g clip-path={clipAbove(rim ?? top)}>
        {isWatery && celsius >= SIMMER_CELSIUS && <Boil {...props} top={top} />}
      </g>
      {isWatery && celsius >= STEAM_CELSIUS && <Steam over={rim ?? top} opacity={0.5} />}
      <Cooking {...props} top={top} />
    </g>
  );
}

export default {
  usualPlaces: { none: "casserole", mixture: "casserole", solid: "poêle" },
  draw,
} satisfies Scene;
