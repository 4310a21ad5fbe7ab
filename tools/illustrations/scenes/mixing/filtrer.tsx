import type { VNode } from "preact";
import { coloursOf } from "../../forms/layers";
import { Dust, Stream } from "../../forms/mixtures/falling";
import { Aside } from "../../ingredients/aside";
import { At } from "../../kit/at";
import { mix } from "../../kit/colour";
import { add, type Point } from "../../kit/maths";
import { ballFill } from "../../kit/paint";
import { Table } from "../../kit/table";
import { COLOURS } from "../../vocabulary/colours";
import type { Scene, SceneProps } from "../scene";
import { stage } from "../stage";
import { layersOf } from "../step-facts";
import { InStrainer, UNDER_THE_STRAINER } from "./straining";

const DRIP = "M0-20C4-8 10-2 10 5A10 10 0 0 1-10 5C-10-2-4-8 0-20Z";
const DRIPS: Point[] = [
  [-62, 16],
  [0, 30],
  [54, 14],
  [-26, 78],
  [30, 96],
];

/** The mixture runs through, and its toppings stay behind. */
function RunningThrough(props: SceneProps): VNode {
  const { subject } = props;
  const layers = coloursOf(layersOf(props));
  const { art, top } = stage(
    { ...props, subject: subject && { ...subject, layers } },
    UNDER_THE_STRAINER,
  );
  const basket: Point = [top.at[0], 345];
  return (
    <g>
      {art}
      <Stream
        from={add(basket, [0, -12])}
        to={top.at}
        colour={layers[0]?.colour ?? COLOURS.eau}
        width={46}
      />
      <InStrainer {...props} at={basket} scale={0.7} />
    </g>
  );
}

function Draining(props: SceneProps): VNode {
  if (props.place.name === "papier") return stage(props).art;
  const basket: Point = [470, 485];
  const last = props.subject?.layers.at(-1);
  const juice = mix(last?.colour ?? COLOURS.eau, COLOURS.eau, 0.35);
  return (
    <g>
      {
        stage(
          { ...props, subject: null },
          { ...UNDER_THE_STRAINER, centre: [470, 600], height: 370 },
        ).art
      }
      {last?.name === "cacao en poudre" ? (
        <Dust
          from={add(basket, [0, -50])}
          to={add(basket, [0, 120])}
          colour={last.colour}
          width={220}
          spread={240}
        />
      ) : (
        DRIPS.map((drip) => (
          <At at={add(basket, drip)}>
            <path d={DRIP} fill={ballFill(juice)} />
          </At>
        ))
      )}
      <InStrainer {...props} at={basket} scale={0.98} />
    </g>
  );
}

function draw(props: SceneProps): VNode {
  const { subject, palette, ingredients } = props;
  const runs = subject?.form.kind === "mixture" && subject.name !== "morceaux";
  return (
    <g>
      <Table palette={palette} linen={false} />
      {runs ? <RunningThrough {...props} /> : <Draining {...props} />}
      <Aside ingredients={ingredients} palette={palette} />
    </g>
  );
}

export default { usualPlaces: { none: "bol", mixture: "bol", solid: "bol" }, draw } satisfies Scene;
