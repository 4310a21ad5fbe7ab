import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { CastShadow, Volume } from "../../kit/light";
import { sin, times } from "../../kit/maths";
import { dot } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { round } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { progressOf } from "../layers";
import { type BakeProps, bakeOf, isRaw, shadeOf } from "./bake";
import { CandiedJewels, RING_RADIUS, SugarBelt } from "./crown-jewels";
import { Crust } from "./crust";
import { garnished } from "./garnished";

/** `sugared` and `jewelled` are the shares of its pearl sugar and candied fruit that are on. */
type Props = BakeProps & { sugared: number; jewelled: number };

/** Lying on the origin, 760 wide. */
export const Crown = stamp(({ bake, sugared, jewelled }: Props) => {
  const girth = isRaw(bake) ? 70 : 94;
  const ring = (height: number, squash: number): string =>
    times(120, (step) => {
      const radius = girth + 2.5 * sin(step * 15);
      return dot(onEllipse(RING_RADIUS, step * 3, [0, -height]), radius, radius * squash);
    }).join("");
  return (
    <g>
      <CastShadow d={ring(0, 0.45)} height={14} opacity={0.5} />
      <Volume depth={girth * 0.3} shade={shadeOf(bake)} shadeOpacity={0.4} lightOpacity={0.15}>
        <Crust d={ring(girth * 0.6, 0.96)} bake={bake} depth={girth * 0.33} paleFoot={1.5} />
      </Volume>
      <SugarBelt progress={sugared} />
      <CandiedJewels progress={jewelled} />
    </g>
  );
});

function draw({ layers }: FormProps): Figure {
  const art = (
    <Crown
      bake={bakeOf(layers)}
      sugared={progressOf(layers, "sucre en grains")}
      jewelled={progressOf(layers, "fruits confits")}
    />
  );
  const top = round(RING_RADIUS + 50, { at: [0, -90], hole: 0.7 });
  const figure = garnished(
    {
      art,
      footprint: round(RING_RADIUS + 100),
      height: 110,
      top,
      shows: ["sucre en grains", "fruits confits"],
    },
    layers,
  );
  return { ...figure, workPoint: onEllipse(RING_RADIUS, 40, top.at) };
}

export default { kind: "solid", usualPlace: "plaque", draw } satisfies SolidForm;
