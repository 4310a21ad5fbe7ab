import { stamp } from "../../kit/at";
import { darken, SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { lerp, sample } from "../../kit/maths";
import { lit, wallFill } from "../../kit/paint";
import { taper, wobble } from "../../kit/paths";

export const CINNAMON = "#a55f30";

/** A quill lying across the origin with its shadow, 200 long. */
export const CinnamonStick = stamp(() => {
  const fibres = sample(5, (share) => {
    const y = lerp(-24, -4, share);
    return taper(
      wobble(
        [
          [-84, y],
          [0, y],
          [94, y],
        ],
        2,
        share,
      ),
      1.4,
    );
  });
  return (
    <g>
      <Glow at={[6, 2]} rx={120} ry={14} colour={SHADOW} opacity={0.55} />
      <rect x={-100} y={-28} width={200} height={28} rx={9} ry={14} fill={wallFill(CINNAMON, 90)} />
      <path d={fibres.join("")} fill={darken(CINNAMON, 0.4)} fill-opacity={0.4} />
      <path d="M-88-17Q0-13 98-17" fill="none" stroke={darken(CINNAMON, 0.55)} stroke-width={2.4} />
      <path d="M-88-14Q0-10 98-14" fill="none" stroke={lit(CINNAMON, 0.45)} stroke-width={1.2} />
      <ellipse cx={-92} cy={-14} rx={10} ry={14} fill={darken(CINNAMON, 0.65)} />
      <path
        d="M-83-18C-86-32-102-28-102-14S-86 2-85-10C-85-22-96-22-96-14S-90-8-90-13"
        fill="none"
        stroke={lit(CINNAMON, 0.4)}
        stroke-width={2.6}
      />
    </g>
  );
});
