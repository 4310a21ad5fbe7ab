import type { VNode } from "preact";
import { TART } from "../../forms/tarts/tarte";
import { CitrusHalf, WholeCitrus } from "../../ingredients/fruit/whole-citrus";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { xy } from "../../kit/paths";
import { CakeStand } from "../../kit/plate";
import { arc } from "../../kit/projection";
import { arrangeOn, round } from "../../kit/surface";
import { TorchedRosette } from "../../toppings/torched-rosette";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { type Cuts, clearOf, Opened } from "../parts/cutaway";
import { filledTart } from "./parts/filled-tart";

const LEMON_CURD = "#f8d83e";
const GAP: Cuts = [34, 118];

const LEMON_TART = filledTart({
  size: { ...TART, height: 78 },
  filling: LEMON_CURD,
  finish: <Gloss along={arc(298, 120, 200)} width={4} />,
  inside: (
    <Gloss
      along={[
        [24, -56],
        [130, -59],
        [260, -55],
      ]}
      width={3.5}
      opacity={0.6}
    />
  ),
});

export function LemonTart(): VNode {
  const spots = clearOf(GAP, arrangeOn(round(244, { at: [0, -72] }), 82), 0.07);
  return (
    <g>
      <Opened pastry={LEMON_TART} cuts={GAP} />
      {spots.map(({ at }, index) => (
        <g transform={`translate(${xy(at)})scale(1.1 1.36)`}>
          <Glow at={[5, 4]} rx={46} ry={18} colour={darken(LEMON_CURD, 0.4)} />
          <TorchedRosette colour={COLOURS.blanc} heat={0.46 + (index % 3) * 0.07} />
        </g>
      ))}
    </g>
  );
}

export default function TarteAuCitronMeringuee({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[555, 418]} scale={1.1}>
        <CakeStand radius={375} colour={palette.enamel} />
        <LemonTart />
      </At>
      <WholeCitrus at={[140, 672]} fruit="lemon" scale={1.25} />
      <CitrusHalf at={[268, 716]} fruit="lemon" scale={1.15} />
    </g>
  );
}
