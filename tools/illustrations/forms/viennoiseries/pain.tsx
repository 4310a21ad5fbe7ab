import type { Figure } from "../../figure";
import { CastShadow } from "../../kit/light";
import { clip } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { type Oval, oval } from "../../kit/silhouettes";
import { round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { FormProps, SolidForm } from "../form";
import { isApplied, progressOf } from "../layers";
import { AlmondEar } from "./almond-ear";
import { bakeOf } from "./bake";
import { Crust } from "./crust";
import { garnished } from "./garnished";
import { IcingSugar } from "./icing-sugar";
import { CUT_FIG, CUT_PEEL, CUT_RAISIN, Mosaic, WHOLE_ALMOND } from "./mosaic";

const LOAF: Oval = { at: [0, -44], rx: 370, ry: 128, turn: -10, roundness: 0.8 };
const HUMP: Oval = { ...LOAF, at: [-8, -104], rx: 332, ry: 84 };

/** What shows through the crust. The first that the dough holds is drawn. */
const STUDS = [
  { topping: "fruits secs", fruits: [CUT_RAISIN, CUT_FIG, CUT_PEEL], size: 20, spacing: 42 },
  { topping: "raisins secs", fruits: [CUT_RAISIN], size: 13, spacing: 70 },
  { topping: "amandes", fruits: [WHOLE_ALMOND], size: 24, spacing: 72 },
] as const;

function draw({ layers }: FormProps): Figure {
  const bake = bakeOf(layers);
  // A dough full of nuts is pressed into a log; a stollen is folded, and keeps a hump.
  const isFolded = !isApplied(layers, "amandes") && !isApplied(layers, "fruits secs");
  const studs = STUDS.find(({ topping }) => isApplied(layers, topping));
  const art = (
    <g>
      <CastShadow d={blob(oval({ ...LOAF, at: [0, -8], ry: 96 }))} height={15} opacity={0.5} />
      <Texture of="dough">
        <Crust d={blob(wobble(oval(LOAF), 1.5))} bake={bake} depth={38} />
        {isFolded && <Crust d={blob(wobble(oval(HUMP), 1.5))} bake={bake} depth={28} />}
        {studs && (
          <g clip-path={clip(blob(oval(LOAF)))} opacity={0.7}>
            <Mosaic outline={oval(LOAF)} {...studs} />
          </g>
        )}
      </Texture>
      {isApplied(layers, "fruits secs") && isApplied(layers, "amandes") && (
        <AlmondEar from={[-250, -52]} to={[250, -140]} />
      )}
      {isApplied(layers, "sucre glace") && (
        <IcingSugar softness={8}>
          {[LOAF, HUMP].map((part) => (
            <path d={blob(oval(part))} fill-opacity={progressOf(layers, "sucre glace") * 0.75} />
          ))}
        </IcingSugar>
      )}
    </g>
  );
  const top = round(345, { halfDepth: 175, turn: -24, at: [0, -56], dome: 52 });
  return garnished(
    {
      art,
      footprint: round(380, { halfDepth: 240 }),
      height: 130,
      top,
      shows: ["sucre glace", ...STUDS.map(({ topping }) => topping)],
    },
    layers,
  );
}

export default { kind: "solid", usualPlace: "planche", draw } satisfies SolidForm;
