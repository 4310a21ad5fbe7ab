import { stamp } from "../../kit/at";
import { Glow } from "../../kit/light";
import { lerp, type Point, sample, sin, times } from "../../kit/maths";
import { ellipse, shifted } from "../../kit/outlines";
import { clip, linear, radial } from "../../kit/paint";
import { polygon, taper, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { evenly, plump, type Tones } from "../../kit/shading";

const SKIN: Tones = ["#c98a52", "#9c5a2c", "#70381a", "#502410"];
const ROASTED: Tones = ["#fbe9bc", "#ebc47e", "#c98f48", "#a0642c"];
const OUTLINE = "M1-40C9-37 21-30 21-16 21-4 11 2 0 2-12 2-21-5-21-17-21-30-8-37 1-40Z";

/** A kernel standing on the origin, 42 wide and 42 high. Once `skinned`, only flecks of brown stay. */
export const Hazelnut = stamp(
  ({ shape, skinned = false }: { shape: number; skinned?: boolean }) => {
    const random = seeded(shape);
    const [tones, flecks] = skinned ? [ROASTED, SKIN] : [SKIN, ROASTED];
    const veins = sample(7, (across) =>
      taper(
        sample(
          5,
          (down): Point => [
            1 + lerp(-19, 18, across) * sin(10 + down * 150) + random.around(0.8),
            lerp(-38, 0, down),
          ],
        ),
        1.2,
      ),
    );
    const patches = times(2, (index) => {
      const at: Point = [random.around(15), random.between(-26, -4)];
      return polygon(wobble(shifted(ellipse(3.4, 6.5, 9), at), 1.8, shape + index));
    });
    return (
      <g>
        <path d={OUTLINE} fill={plump(tones)} />
        <path d={veins.join("")} fill={tones[3]} fill-opacity={skinned ? 0.2 : 0.42} />
        <path d={patches.join("")} clip-path={clip(OUTLINE)} fill={flecks[1]} fill-opacity={0.7} />
        <Glow at={[-8, -25]} rx={10} ry={6} turn={-48} opacity={0.5} />
      </g>
    );
  },
);

/** A roasted kernel split in two, with its cut face to the viewer. */
export const HazelnutHalf = stamp(() => (
  <g>
    <path d={OUTLINE} transform="translate(2.5 2)" fill={plump(SKIN)} />
    <path
      d={OUTLINE}
      fill={radial(evenly(ROASTED[1], ROASTED[0], ROASTED[0], ROASTED[1]))}
      stroke={ROASTED[2]}
    />
    <path d="M0-29C5-22 5-13 0-8-5-13-4-22 0-29Z" fill={linear(evenly(SKIN[1], ROASTED[1]))} />
  </g>
));
