import type { VNode } from "preact";
import { GOLDEN } from "../../forms/viennoiseries/bake";
import { Crust, SHELTERED } from "../../forms/viennoiseries/crust";
import { At } from "../../kit/at";
import { browning, SHADOW } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Shadow, Soft } from "../../kit/light";
import { add, sin, times } from "../../kit/maths";
import { circle, fluted, shifted } from "../../kit/outlines";
import { blob, dot, wobble } from "../../kit/paths";
import { PORCELAIN } from "../../kit/plate";
import { Prism } from "../../kit/prism";
import { onEllipse, projectAll } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { arrangeOn, inset, pathOf, round, scatterOn } from "../../kit/surface";
import { Relief, Texture } from "../../kit/texture";
import type { HeroProps } from "../hero";

const RADIUS = 410;
const LEVEL = 84;
const VERGEOISE = round(RADIUS - 60, { at: [0, -LEVEL - 8] });
const CREAM = "#f6d27c";

/** The hollows left by the fingers, where butter and cream have pooled. */
function wells(size: number): string {
  const random = seeded("wells");
  return arrangeOn(inset(VERGEOISE, 66), 128)
    .map(({ at }, seed) => {
      const radius = size * random.between(0.7, 1.15);
      return blob(
        shifted(
          projectAll(wobble(circle(radius, 9), radius * 0.36, seed)),
          add(at, [random.around(22), random.around(12)]),
        ),
      );
    })
    .join("");
}

export default function TarteAuSucre({ palette }: HeroProps): VNode {
  const dish = fluted(RADIUS + 22, 30, 12);
  const rim = times(150, (step) =>
    dot(
      onEllipse(RADIUS - 36, step * 2.4, [0, -LEVEL - 10]),
      38 + 2 * sin(step * 19),
      29 + 2 * sin(step * 12),
    ),
  );
  const random = seeded("grains");
  const grains = scatterOn(VERGEOISE, 700).map(({ at }) => dot(at, random.between(0.8, 2.2)));
  return (
    <At at={[535, 490]}>
      <Shadow rx={RADIUS} />
      <Prism
        outline={dish}
        bands={[
          { colour: palette.enamel, height: LEVEL - 14 },
          { colour: PORCELAIN, height: 7 },
        ]}
      />
      <Disc at={[3, 8 - LEVEL]} radius={RADIUS - 4} fill={SHADOW} fill-opacity={0.4} />
      <Texture of="crust">
        <Crust d={pathOf(VERGEOISE)} bake={{ ...GOLDEN, heat: 0.66 }} depth={6}>
          <Soft blur={9}>
            <path d={wells(42)} fill={SHELTERED} fill-opacity={0.7} />
          </Soft>
        </Crust>
      </Texture>
      <path d={grains.join("")} fill={browning(0.8)} fill-opacity={0.4} />
      <Soft blur={3}>
        <path d={wells(24)} fill={CREAM} fill-opacity={0.8} />
      </Soft>
      <Relief colour={browning(0.5)} softness={7} height={15} shine={0.7}>
        <path d={pathOf(VERGEOISE) + wells(44)} fill-rule="evenodd" />
      </Relief>
      <Crust
        d={rim.join("")}
        bake={{ ...GOLDEN, heat: 0.52 }}
        depth={13}
        paleFoot={0.8}
        paleFlanks
      />
    </At>
  );
}
