import type { VNode } from "preact";
import { GOLDEN } from "../../forms/viennoiseries/bake";
import { Beignet, JamDrop } from "../../forms/viennoiseries/boules";
import { CrumbFace } from "../../forms/viennoiseries/crumb-face";
import { Crust } from "../../forms/viennoiseries/crust";
import { IcingSugar } from "../../forms/viennoiseries/icing-sugar";
import { At, stamp } from "../../kit/at";
import { LIGHT } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Gloss, Shadow, Volume } from "../../kit/light";
import { sin } from "../../kit/maths";
import { ellipse, shifted } from "../../kit/outlines";
import { blob, dot, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { oval, strand } from "../../kit/silhouettes";
import { round, scatterOn } from "../../kit/surface";
import { LooseRaspberry } from "../parts/loose-fruit";

const JAM = "#b81f38";

const Sugared = stamp(() => {
  const grains = scatterOn(round(176, { halfDepth: 258, at: [0, -58] }), 1500).map(
    ({ at }, index) => dot(at, 0.7 + (index % 4) * 0.28),
  );
  return (
    <g>
      <Beignet bake={GOLDEN} />
      <IcingSugar softness={22}>
        <Disc at={[-14, -112]} radius={120} fill={LIGHT} fill-opacity={0.3} />
      </IcingSugar>
      <path d={grains.join("")} fill={LIGHT} fill-opacity={0.8} />
    </g>
  );
});

function Half(): VNode {
  const face = oval({ at: [0, -96], rx: 166, ry: 104, roundness: 0.88, turn: 5 });
  const heart = wobble(shifted(ellipse(92, 48, 11), [0, -96]), 9);
  return (
    <g>
      <Shadow at={[16, -20]} rx={165} ry={46} />
      <Crust
        d={blob(oval({ at: [20, -122], rx: 168, ry: 116 }))}
        bake={{ ...GOLDEN, shine: 0 }}
        depth={30}
      />
      <IcingSugar softness={10}>
        <path d={blob(oval({ at: [20, -126], rx: 154, ry: 104 }))} fill-opacity={0.3} />
      </IcingSugar>
      <CrumbFace outline={face} bake={GOLDEN} colour="#fdeec2" />
      <Volume depth={8} shade="#560a18" lightOpacity={0.15}>
        <path d={blob(heart)} fill={JAM} />
        <path
          d={strand(
            [
              [14, -70],
              [18, -18],
            ],
            (share) => 40 - 25 * sin(share * 112),
          )}
          fill={JAM}
        />
      </Volume>
      <path
        d={scatterOn(round(76, { at: [0, -94] }), 20)
          .map(({ at }) => dot(at, 2.2, 1.4))
          .join("")}
        fill="#f0a070"
        fill-opacity={0.7}
      />
      <Gloss
        along={[
          [-66, -102],
          [-42, -120],
          [-4, -124],
        ]}
        width={5}
      />
    </g>
  );
}

export default function Beignets(): VNode {
  return (
    <g>
      <Plate at={[535, 500]} radius={460} />
      <Sugared at={[560, 345]} scale={1.1} />
      <JamDrop at={[590, 330]} colour={JAM} />
      <Sugared at={[330, 520]} scale={1.14} />
      <JamDrop at={[310, 530]} scale={1.2} colour={JAM} />
      <At at={[700, 640]} scale={1.12}>
        <Half />
      </At>
      <LooseRaspberry at={[120, 690]} shape={0} />
      <LooseRaspberry at={[182, 706]} shape={1} open />
    </g>
  );
}
