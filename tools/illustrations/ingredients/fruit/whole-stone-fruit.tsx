import { At, stamp } from "../../kit/at";
import { SHADOW } from "../../kit/colour";
import { Glow, Shadow } from "../../kit/light";
import { taper } from "../../kit/paths";
import { ovalArc, plump, type Tones } from "../../kit/shading";

type Props = {
  rx: number;
  ry: number;
  skin: Tones;
  /** An apricot's red cheek, or a plum's bloom. */
  blush: string;
};

/** Standing on the origin with its shadow, its crease to the viewer. */
export const WholeStoneFruit = stamp(({ rx, ry, skin, blush }: Props) => {
  const crease = taper(ovalArc({ rx: rx * 0.4, ry: ry * 0.92 }, -85, 80), 4);
  return (
    <g>
      <Shadow at={[3, -4]} rx={rx * 0.9} ry={16} />
      <At at={[0, -ry]}>
        <ellipse rx={rx} ry={ry} fill={plump(skin)} />
        <Glow
          at={[-rx * 0.2, ry * 0.1]}
          rx={rx * 0.75}
          ry={ry * 0.75}
          colour={blush}
          opacity={0.5}
        />
        <path d={crease} fill={skin[2]} fill-opacity={0.75} />
        <path d={crease} transform="translate(3 0)" fill={skin[0]} fill-opacity={0.4} />
        <Glow at={[0, -ry * 0.84]} rx={9} colour={SHADOW} opacity={0.8} />
        <Glow at={[-rx * 0.4, -ry * 0.45]} rx={rx * 0.4} turn={-40} opacity={0.45} />
      </At>
    </g>
  );
});
