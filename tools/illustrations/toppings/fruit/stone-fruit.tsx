import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { Gloss, Glow } from "../../kit/light";
import { add, lerp, type Point, polar, sample, scaled, times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { clip, radial } from "../../kit/paint";
import { blob, taper, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { evenly, ovalArc, plump, Shine, specks, type Tones } from "../../kit/shading";

const APRICOT: Tones = ["#ffd06a", "#f7a42e", "#e07a1c", "#b85614"];
const PLUM_SKIN: Tones = ["#8a6aa6", "#56306c", "#38184a", "#240f32"];
const STEWED_PLUM_SKIN: Tones = ["#b03a5c", "#7d1a40", "#54102f", "#380a22"];
const PLUM_FLESH: Tones = ["#f5d878", "#e6b446", "#cf8a30", "#9c5624"];
const STEWED_PLUM_FLESH: Tones = ["#f6c25c", "#e69434", "#c44e32", "#8e2030"];
const SCORCH = "#742608";

type Props = { shape: number; roasted?: boolean };

type CutHalfProps = Props & { rx: number; ry: number; skin: Tones; flesh: Tones };

/** Half a stoned fruit that leans back on its skin and shows its hollow. */
function CutHalf({ shape, roasted, rx, ry, skin, flesh }: CutHalfProps): VNode {
  const oval = (at: Point, across: number, up: number, tip: number): string => {
    const edge = circle(1, 12).map(([u, v]) =>
      add(at, [u * rx * across * (1 - tip * v * v), v * ry * up]),
    );
    return blob(wobble(edge, across * (roasted ? 1.8 : 0.9), shape));
  };
  const centre: Point = [-2, -ry - 10];
  const face = oval(centre, 0.95, 1, 0.14);
  const hollow = { at: centre, rx: rx * 0.44, ry: ry * 0.58 };
  const fibres = times(22, (index) => {
    const [u, v] = polar(1, index * 16.4 + shape * 5);
    return taper(
      sample(3, (share) => add(centre, scaled([u * rx, v * ry], lerp(0.5, 0.84, share)))),
      1.3,
    );
  });
  return (
    <g>
      <path d={oval([1, -ry - 2], 1, 1.16, 0.04)} fill={plump(skin)} />
      <path
        d={face}
        fill={radial(
          evenly(flesh[2], flesh[2], flesh[1], flesh[0], flesh[1], flesh[2]),
          [0.49, 0.49],
          0.54,
        )}
        stroke={skin[2]}
        stroke-width={2.4}
      />
      <path d={fibres.join("")} fill={flesh[2]} fill-opacity={0.24} />
      <path
        d={oval(centre, 0.46, 0.6, 0.3)}
        fill={radial(evenly(flesh[1], flesh[2], flesh[3]), [0.68, 0.7], 0.8)}
      />
      <Gloss along={ovalArc(hollow, 5, 80)} width={2.2} opacity={0.7} />
      {roasted && (
        <g>
          <g clip-path={clip(face)}>
            <Glow
              at={add(centre, [(shape % 3) * 7 - 7, -ry])}
              rx={rx * 0.75}
              ry={ry * 0.36}
              colour={SCORCH}
              opacity={0.8}
            />
          </g>
          <path
            d={taper(ovalArc({ at: centre, rx: rx * 0.88, ry }, 235, 310), 4)}
            fill={SCORCH}
            fill-opacity={0.75}
          />
        </g>
      )}
      <Gloss
        along={ovalArc({ at: centre, rx: rx * 0.74, ry: ry * 0.8 }, 170, 232)}
        width={3}
        opacity={0.8}
      />
    </g>
  );
}

/** Cut side up, leaning back on the origin: 104 wide and 92 high. */
export const ApricotHalf = stamp((props: Props) => (
  <CutHalf {...props} rx={52} ry={41} skin={APRICOT} flesh={APRICOT} />
));

/** The same half with its skin up, lying on the origin: 112 wide and 46 high. */
export const ApricotDome = stamp(({ shape, roasted }: Props) => {
  const random = seeded(shape);
  const cheek: Point = [random.between(6, 20), random.between(-20, -10)];
  return (
    <g>
      <path
        d="M-56-2C-56-30-30-47 0-47 32-47 56-29 56-2 56 16 30 26 0 26-30 26-56 16-56-2Z"
        fill={plump(APRICOT)}
      />
      <Glow at={cheek} rx={36} ry={26} colour="#dc4a24" opacity={0.5} />
      <path
        d={specks({ at: cheek, rx: 24, ry: 16 }, 22, 0.8, shape)}
        fill="#b03a1a"
        fill-opacity={0.4}
      />
      {roasted && (
        <Glow at={[random.around(10), -31]} rx={28} ry={13} colour="#a33c0c" opacity={0.7} />
      )}
      <Shine at={[0, -10]} rx={56} ry={36} bounce={APRICOT[0]} />
    </g>
  );
});

/** Cut side up, leaning back on the origin: 68 wide and 98 high. Baking reddens it. */
export const QuetscheHalf = stamp((props: Props) => (
  <CutHalf
    {...props}
    rx={34}
    ry={44}
    skin={props.roasted ? STEWED_PLUM_SKIN : PLUM_SKIN}
    flesh={props.roasted ? STEWED_PLUM_FLESH : PLUM_FLESH}
  />
));
