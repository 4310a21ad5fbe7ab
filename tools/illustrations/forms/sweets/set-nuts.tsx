import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken, lighten } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { pointAt, times } from "../../kit/maths";
import { clip, radial } from "../../kit/paint";
import { OnWall } from "../../kit/prism";
import { seeded } from "../../kit/random";
import { evenly } from "../../kit/shading";
import type { Wall } from "../../kit/walls";
import { Hazelnut } from "../../toppings/nuts/hazelnut";

const ABOVE_THE_SURFACE = "M-30-50H30V-2H21A21 10 0 0 1-21-2H-30Z";

/** Pressed halfway into a surface at the origin. */
export const SunkHazelnut = stamp(({ shape }: { shape: number }) => (
  <g>
    <Shadow at={[2, -1]} rx={23} ry={12} opacity={0.75} />
    <g clip-path={clip(ABOVE_THE_SURFACE)}>
      <Hazelnut at={[0, 13]} shape={shape} skinned />
    </g>
  </g>
));

const SECTIONS = {
  almond: { d: "M-19 0C-19-13 4-13 22 0 4 12-19 13-19 0Z", skin: "#9c5a28", flesh: "#efd3a0" },
  pistachio: { d: "M-13 0C-13-10 8-11 14 0 9 10-13 10-13 0Z", skin: "#8a5a54", flesh: "#9db84e" },
  hazelnut: { d: "M-13 0C-13-15 9-16 14-1 12 15-13 15-13 0Z", skin: "#a8662c", flesh: "#f0dab0" },
  biscuit: { d: "M-17-8 4-12 18-7 13 4 3 12-15 8Z", skin: "#c98c44", flesh: "#ecc680" },
};

type Inclusion = keyof typeof SECTIONS;

/** A nut or a bit of biscuit as the knife leaves it in a cut face, centred on the origin. */
export const CutThrough = stamp(({ kind }: { kind: Inclusion }) => {
  const { d, skin, flesh } = SECTIONS[kind];
  return (
    <g>
      <path
        d={d}
        fill={radial(evenly(lighten(flesh, 0.4), flesh))}
        stroke={skin}
        stroke-width={1.8}
      />
      <path d="M-8 0Q0-2.4 8 0 0 0-8 0Z" fill={darken(flesh, 0.22)} />
    </g>
  );
});

/** The almonds and pistachios in a cut wall of nougat, for `Prism` to decorate it with. */
export function NougatNuts({ wall, height }: { wall: Wall; height: number }): VNode {
  const random = seeded(Math.round(wall.length + pointAt(wall.points, 0)[0]));
  const [columns, rows] = [Math.ceil(wall.length / 46), Math.round(height / 30)];
  return (
    <g>
      {times(columns * rows, (index) => (
        <OnWall
          wall={wall}
          share={((index % columns) + 0.5 + random.around(0.32)) / columns}
          height={((Math.floor(index / columns) + 0.5 + random.around(0.2)) * height) / rows}
        >
          <CutThrough
            kind={random.pick(["almond", "almond", "pistachio"])}
            turn={random.around(70)}
            scale={random.between(0.55, 1)}
          />
        </OnWall>
      ))}
    </g>
  );
}
