import { stamp } from "../../kit/at";
import { browning, SHADOW } from "../../kit/colour";
import { circle, shifted } from "../../kit/outlines";
import { topFill } from "../../kit/paint";
import { polygon, wobble } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { round, scatterOn } from "../../kit/surface";

/** Shards of crust, fallen around the origin. */
export const Flakes = stamp(({ radius }: { radius: number }) => {
  const random = seeded(radius);
  return (
    <g>
      {scatterOn(round(radius, { halfDepth: radius * 0.6 }), 15, radius).map(({ at }, index) => {
        const size = random.pick([3, 4, 5, 8, 12, 16]);
        const shard = shifted(projectAll(wobble(circle(size, 6), size * 0.5, index)), at);
        return (
          <g>
            <path d={polygon(shifted(shard, [2, 3]))} fill={SHADOW} fill-opacity={0.25} />
            <path d={polygon(shard)} fill={topFill(browning(random.between(0.3, 0.65)))} />
          </g>
        );
      })}
    </g>
  );
});
