import type { VNode } from "preact";
import { Biscuit, type BiscuitProps, type BiscuitShape } from "../../forms/petits-fours/biscuit";
import { Glassware } from "../../ingredients/containers/glassware";
import { At, stamp } from "../../kit/at";
import { Paper } from "../../kit/boards";
import { browning } from "../../kit/colour";
import { times } from "../../kit/maths";
import { profileOf } from "../../kit/profile";
import { round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { leanOf } from "../../kit/variants";
import flocons from "../../toppings/grains/flocons";
import { COLOURS } from "../../vocabulary/colours";
import { BakedIn } from "./parts/baked-in";

const GALETTE: BiscuitShape = {
  halfWidth: 104,
  halfDepth: 104,
  reaches: [0.96, 1, 0.95, 0.78, 0.45, 0],
  heights: [0, 7, 14, 17, 18, 18],
  heats: [0.78, 0.64, 0.58, 0.5, 0.46, 0.44],
  lumps: 4,
};
const MILK_GLASS = profileOf({ 0: 78, 10: 86, 250: 104 });

function BakedOat({ heat }: { heat: number }): VNode {
  return (
    <g>
      <ellipse rx={12} ry={7.5} fill={browning(0.72)} fill-opacity={0.35} />
      <ellipse rx={10.5} ry={6} fill={browning(heat)} />
      <path d="M-8 0Q0-2.4 8 0 0 0.4-8 0Z" fill={browning(heat + 0.24)} />
    </g>
  );
}

const Galette = stamp((props: BiscuitProps) => (
  <Biscuit {...props} shape={GALETTE} texture="sponge">
    <Texture of="crust">
      <BakedIn
        count={84}
        radius={98}
        variant={props.variant}
        piece={(index) => <BakedOat heat={0.12 + (index % 5) * 0.07} />}
      />
    </Texture>
  </Biscuit>
));

export default function GalettesAuxFloconsDAvoine(): VNode {
  return (
    <g>
      <Paper at={[540, 540]} halfWidth={440} halfDepth={320} turn={-3} />
      <At at={[770, 425]}>
        <Glassware profile={MILK_GLASS} contents={{ colour: COLOURS.lait, level: 200 }} />
      </At>
      <flocons.Over
        surface={round(90, { at: [250, 675], halfDepth: 50, scale: 1.1 })}
        progress={1}
        variant={0}
      />
      {times(7, (level) => (
        <Galette
          at={[360 + leanOf(level) * 0.4, 520 - level * 36]}
          variant={level % 4}
          scale={1.8}
        />
      ))}
      <Galette at={[790, 590]} variant={1} scale={1.6} />
      <Galette at={[600, 570]} tip={16} rise={-14} variant={5} scale={1.75} />
    </g>
  );
}
