import type { VNode } from "preact";
import { colourLayer } from "../../forms/layers";
import { Spread } from "../../forms/spread";
import { drawTart, type ShellSize } from "../../forms/tarts/tart-shell";
import { At } from "../../kit/at";
import { Dollop } from "../../kit/dollop";
import { Hand } from "../../kit/hand";
import { backToFront, type Point } from "../../kit/maths";
import { STEEL } from "../../kit/paint";
import { Plate } from "../../kit/plate";
import { bowlOf } from "../../places/bowl";
import { Filled } from "../../places/filled";
import { spotsAround } from "../../toppings/laying";
import { TorchedRosette } from "../../toppings/torched-rosette";
import { Blowtorch } from "../../utensils/blowtorch";
import type { HeroProps } from "../hero";

const MERINGUE = "#fdfaf3";
const BOWL = bowlOf({ radius: 265, height: 170, inside: STEEL });
const TARTLET: ShellSize = { radius: 185, height: 58, thickness: 16 };

function TorchedPeak({ at }: { at: Point }): VNode {
  return (
    <At at={at} scale={1.45}>
      <TorchedRosette colour={MERINGUE} heat={0.65} />
    </At>
  );
}

export default function MeringueItalienne({ palette }: HeroProps): VNode {
  const level = BOWL.surfaceAt(0.9);
  const tartlet = drawTart([colourLayer("doré"), colourLayer("citron")], TARTLET);
  return (
    <g>
      <At at={[305, 520]}>
        <Filled vessel={BOWL} palette={palette}>
          <Spread colour={MERINGUE} surface={level} />
          <Dollop at={level.at} colour={MERINGUE} scale={2.45} />
        </Filled>
      </At>
      <At at={[690, 610]}>
        <Plate radius={255} />
        {tartlet.art}
        {backToFront([tartlet.top, ...spotsAround(tartlet.top, 0.68, 7)]).map(TorchedPeak)}
      </At>
      <Hand pose="fist" at={[985, 300]} turn={-48} scale={0.85}>
        <Blowtorch enamel={palette.thread} />
      </Hand>
    </g>
  );
}
