import type { Figure } from "../../figure";
import { At } from "../../kit/at";
import { planOf, pointOn, raised, rectangular } from "../../kit/surface";
import { wallsOf } from "../../kit/walls";
import type { FormProps, SolidForm } from "../form";
import { coloursOf, splitBody } from "../layers";
import { LayersOn } from "../spread";
import { PressedOn } from "./pressed-on";
import { PIPING_HEIGHT, PuffStack, puffStackHeight } from "./puff-stack";

const FOOTPRINT = rectangular(350, 150, { turn: -14 });
const MOST_TIERS = 5;

function draw({ layers }: FormProps): Figure {
  const all = splitBody(layers, "doré");
  const tiers = coloursOf(all).slice(0, MOST_TIERS);
  const crumbs = all.find(({ name }) => name === "miettes");
  const height = puffStackHeight(tiers.length);
  const top = raised(FOOTPRINT, height);
  const art = (
    <g>
      <PuffStack tiers={tiers} footprint={FOOTPRINT} />
      {crumbs &&
        wallsOf(planOf(FOOTPRINT)).map((wall) =>
          [1, 3].map((tier) => (
            <At at={[0, -puffStackHeight(tier)]}>
              <PressedOn
                coating="miettes"
                wall={wall}
                height={PIPING_HEIGHT}
                progress={crumbs.progress}
              />
            </At>
          )),
        )}
      <LayersOn
        layers={all.slice(tiers.length).filter((layer) => layer !== crumbs)}
        surface={top}
      />
    </g>
  );
  return { art, footprint: FOOTPRINT, height, top, workPoint: pointOn(top, [0.15, 0]) };
}

export default { kind: "solid", usualPlace: "planche", draw } satisfies SolidForm;
