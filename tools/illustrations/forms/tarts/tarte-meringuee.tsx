import type { Figure } from "../../figure";
import { At } from "../../kit/at";
import { raised } from "../../kit/surface";
import { leanOf } from "../../kit/variants";
import type { FormProps, SolidForm } from "../form";
import { colourLayer } from "../layers";
import { MERINGUE_DEPTH, MeringueBlanket, MeringuePeak, peakSpots } from "./meringue-peaks";
import { topped } from "./tart-shell";
import tarte from "./tarte";

function draw(props: FormProps): Figure {
  const { name, progress } = props.layers.at(-1) ?? colourLayer("blond");
  const tart = tarte.draw({ ...props, layers: props.layers.slice(0, -1) });
  const radius = tart.top.halfWidth * Math.sqrt(progress);
  const baked = name !== "blanc";
  const meringue = (
    <At at={raised(tart.top, 10).at}>
      <MeringueBlanket radius={radius} baked={baked} />
      {progress === 1 &&
        peakSpots(radius).map(({ at }, index) => (
          <MeringuePeak at={at} turn={leanOf(index) / 3} baked={baked} />
        ))}
    </At>
  );
  return topped(tart, meringue, MERINGUE_DEPTH);
}

export default { ...tarte, draw } satisfies SolidForm;
