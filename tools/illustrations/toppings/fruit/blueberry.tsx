import { At, stamp } from "../../kit/at";
import { Glow } from "../../kit/light";
import { type Point, polar, times } from "../../kit/maths";
import { dot, polygon, taper } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { ovalArc, plump, Shine, type Tones } from "../../kit/shading";

const BLOOM: Tones = ["#93a3cc", "#4f5c94", "#2c2f5c", "#1d1a3a"];
const STEWED: Tones = ["#74487e", "#41234f", "#261232", "#1a0b22"];
const CENTRE: Point = [0, -16];
const SEPALS = 5;

/** Standing on the origin, 40 wide and 35 high. Cooking takes off its bloom and makes it shine. */
export const Blueberry = stamp(({ shape, cooked = false }: { shape: number; cooked?: boolean }) => {
  const random = seeded(shape);
  const tones = cooked ? STEWED : BLOOM;
  const eye: Point = [random.between(-5, 9), random.between(-27, -21)];
  const crown = times(SEPALS * 2, (index): Point => {
    const [x, y] = polar(index % 2 === 0 ? 7 : 4.2, shape * 20 + (index * 180) / SEPALS);
    return [x, y * 0.68];
  });
  return (
    <g>
      <path d={dot(CENTRE, 20, 18)} fill={plump(tones)} />
      {cooked ? (
        <Shine at={CENTRE} rx={20} ry={18} bounce="#a03a78" />
      ) : (
        <g>
          <Glow at={[-9, -21]} rx={10} ry={7} turn={-50} colour="#d3dcf2" opacity={0.55} />
          <Glow
            at={[random.around(8), -9]}
            rx={9}
            turn={random.around(40)}
            colour={tones[3]}
            opacity={0.35}
          />
          <path
            d={taper(ovalArc({ at: CENTRE, rx: 18, ry: 16 }, -5, 100), 2.4)}
            fill={tones[0]}
            fill-opacity={0.3}
          />
        </g>
      )}
      <At at={eye} turn={eye[0] * 2.5} scale={cooked ? 0.7 : 1}>
        <Glow at={[1, 1]} rx={11} ry={8} colour={tones[3]} opacity={0.6} />
        <path d={polygon(crown)} fill={tones[3]} stroke={tones[0]} stroke-width={1.1} />
        <path d={dot([0.3, 0.4], 1.9, 1.2)} fill={tones[1]} />
      </At>
    </g>
  );
});
