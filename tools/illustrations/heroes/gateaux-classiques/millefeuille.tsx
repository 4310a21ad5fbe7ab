import type { VNode } from "preact";
import { PuffStack, puffStackHeight } from "../../forms/cakes/puff-stack";
import { colourLayer } from "../../forms/layers";
import { At } from "../../kit/at";
import { Gloss } from "../../kit/light";
import { lerp, sample, times } from "../../kit/maths";
import { clip } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { type Band, Prism } from "../../kit/prism";
import { pathOf, planOf, pointOn, raised, rectangular, type Surface } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import { LooseCrumbs } from "../parts/loose-crumbs";

const PORTION = rectangular(250, 112, { turn: -24 });
const TIERS = times(5, (index) => colourLayer(index % 2 ? "vanille" : "doré"));
const FONDANT: Band = { colour: COLOURS.blanc, height: 9 };
const PULLS = 8;

/** Lines of chocolate that the back of a knife has pulled one way, then the other. */
function Chevrons({ surface }: { surface: Surface }): VNode {
  const strokes = sample(7, (row) =>
    times(PULLS, (pull) => {
      const side = pull % 2 ? 1 : -1;
      const spine = sample(7, (share) => {
        const swing = lerp(-1, 1, share);
        return pointOn(surface, [
          lerp(-1, 1, (pull + share) / PULLS),
          lerp(-1.2, 1.2, row) + side * 0.15 * (swing + swing ** 3),
        ]);
      });
      return taper(spine, 6.5, 1.5);
    }).join(""),
  );
  return (
    <path d={strokes.join("")} clip-path={clip(pathOf(surface))} fill={COLOURS["chocolat noir"]} />
  );
}

export function MillefeuillePortion(): VNode {
  const top = raised(PORTION, FONDANT.height);
  return (
    <g>
      <PuffStack tiers={TIERS} footprint={PORTION} />
      <At at={[0, -puffStackHeight(TIERS.length)]}>
        <Prism outline={planOf(PORTION)} bands={[FONDANT]} />
        <Chevrons surface={top} />
        <Gloss
          along={sample(4, (share) => pointOn(top, [lerp(-0.9, 0.3, share), 0.8]))}
          width={4}
        />
      </At>
    </g>
  );
}

export default function Millefeuille(): VNode {
  return (
    <g>
      <Plate at={[535, 515]} radius={450} />
      <At at={[535, 530]} scale={1.32}>
        <MillefeuillePortion />
      </At>
      <LooseCrumbs at={[680, 645]} colour={COLOURS.doré} />
    </g>
  );
}
