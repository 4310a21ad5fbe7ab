import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { times } from "../../kit/maths";
import { circle, shifted } from "../../kit/outlines";
import { blob, wobble } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";

/** What a knife leaves around the origin. */
export const LooseCrumbs = stamp(({ colour }: { colour: string }) => {
  const random = seeded(colour);
  const crumbs = times(13, (index) => {
    const size = 2 + random.between(0, 2.3) ** 2;
    const at = onEllipse(random.between(8, 95), random.between(0, 360));
    return blob(shifted(wobble(circle(size, 6), size * 0.35, index), at));
  }).join("");
  return (
    <g>
      <path
        d={crumbs}
        transform="translate(2 2.5)"
        fill={darken(colour, 0.5)}
        fill-opacity={0.55}
      />
      <path d={crumbs} fill={colour} />
    </g>
  );
});
