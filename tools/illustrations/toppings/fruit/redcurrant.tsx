import { At, stamp } from "../../kit/at";
import {
  add,
  along,
  backToFront,
  lerp,
  ORIGIN,
  type Point,
  sample,
  sin,
  times,
} from "../../kit/maths";
import { radial } from "../../kit/paint";
import { curve, dot, line } from "../../kit/paths";
import { evenly, Shine } from "../../kit/shading";

const RADIUS = 13;
const CENTRE: Point = [0, -12];
const BERRIES = 8;

/** Standing on the origin, 26 wide. The light goes through it, so its far side is the brighter. */
export const Redcurrant = stamp(() => (
  <g>
    <path
      d={dot(CENTRE, RADIUS)}
      fill={radial(evenly("#ff7a52", "#ea2a26", "#bd101e", "#7d0a18"), [0.6, 0.64], 0.68)}
    />
    <At at={CENTRE} turn={24}>
      <path
        d={dot(ORIGIN, 4, 12.4) + dot(ORIGIN, 9.2, 12.4)}
        fill="none"
        stroke="#ffb199"
        stroke-opacity={0.32}
        stroke-width={0.7}
      />
      <path
        d={dot([-1, 2], 1.5, 2.3) + dot([3.6, 1], 1.4, 2.1)}
        fill="#ffc27a"
        fill-opacity={0.4}
      />
      <path d={dot([0, 11], 2, 1.4)} fill="#3d1610" />
    </At>
    <Shine at={CENTRE} rx={RADIUS} bounce="#ff8f6a" />
    <path d={dot([-4.6, -18], 2.1, 1.7)} fill="#ffffff" />
  </g>
));

/** A bunch lying on the origin with its stalk to the left, 150 wide. */
export const RedcurrantSprig = stamp(() => {
  const stalk = sample(
    7,
    (share): Point => [lerp(-80, 58, share), -14 - 16 * sin(40 + share * 140)],
  );
  const berries = times(BERRIES, (index) => {
    const share = index / (BERRIES - 1);
    const root = along(stalk, lerp(0.18, 1, share));
    return {
      root,
      at: add(root, [9, index % 2 === 0 ? -3 : lerp(32, 20, share)]),
      scale: lerp(1.12, 0.84, share),
    };
  });
  return (
    <g>
      <g fill="none" stroke="#86a04a">
        <path d={curve(stalk)} stroke-width={2.6} />
        <path
          d={berries.map(({ root, at }) => line([add(root, [-6, 0]), add(at, CENTRE)])).join("")}
          stroke-width={1.4}
        />
      </g>
      {backToFront(berries).map(({ at, scale }) => (
        <Redcurrant at={at} scale={scale} />
      ))}
    </g>
  );
});
