import type { VNode } from "preact";
import { type Bake, DEEP_GOLDEN } from "../../forms/viennoiseries/bake";
import { Croissant } from "../../forms/viennoiseries/croissant";
import { AlmondCream, BACK } from "../../forms/viennoiseries/croissants";
import { Crust } from "../../forms/viennoiseries/crust";
import { IcingSugar } from "../../forms/viennoiseries/icing-sugar";
import { stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { add, sin, times } from "../../kit/maths";
import { bezier, shifted } from "../../kit/outlines";
import { blob, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { oval, strand } from "../../kit/silhouettes";
import { round, scatterOn } from "../../kit/surface";
import { AlmondFlake } from "../../toppings/nuts/almond";
import { COLOURS } from "../../vocabulary/colours";
import { Platter, SLATE } from "../parts/platter";

const FLAKES = 40;

/** The cream that ran out and grilled on the tray. */
const LACE: Bake = { dough: COLOURS.blond, heat: 0.36, shine: 0 };

const AlmondCroissant = stamp(() => {
  const random = seeded("flakes");
  return (
    <g>
      <Crust
        d={blob(wobble(oval({ at: [0, -16], rx: 300, ry: 84 }), 9))}
        bake={LACE}
        depth={6}
        paleFoot={-1}
      />
      <Croissant bake={DEEP_GOLDEN} />
      <AlmondCream colour={browning(0.34)} />
      {times(FLAKES, (flake) => {
        const share = ((flake * 19) % FLAKES) / (FLAKES - 1);
        const at = add(bezier(BACK, share), [0, random.around(16 + 54 * sin(share * 180))]);
        return (
          <AlmondFlake
            at={at}
            shape={flake % 9}
            turn={random.around(40)}
            scale={1.1}
            toasted={flake % 3 > 0}
          />
        );
      })}
      <IcingSugar softness={16}>
        <path
          d={strand(shifted(BACK, [0, -8]), (share) => 8 + 34 * sin(share * 180))}
          fill-opacity={0.6}
        />
      </IcingSugar>
    </g>
  );
});

export default function CroissantsAuxAmandes(): VNode {
  return (
    <g>
      <Platter at={[535, 500]} halfWidth={450} halfDepth={330} facing={10} colour={SLATE} />
      <AlmondCroissant at={[520, 495]} turn={5} scale={1.06} />
      {scatterOn(round(110, { at: [300, 604], halfDepth: 40 }), 5).map(({ at }, shape) => (
        <AlmondFlake at={at} shape={shape} toasted />
      ))}
    </g>
  );
}
