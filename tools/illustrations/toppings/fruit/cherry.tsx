import { stamp } from "../../kit/at";
import { Gloss, Glow } from "../../kit/light";
import { linear } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { evenly, ovalArc, plump, Shine, type Tones } from "../../kit/shading";

const FRESH: Tones = ["#d8384a", "#9c1428", "#5e0a1c", "#3e0714"];
const CANDIED: Tones = ["#ff6a52", "#dc1f2a", "#a80f20", "#7d0a18"];
const OUTLINE = "M1-51C14-59 31-49 31-28 31-9 17 2 0 2-18 2-31-10-31-29-31-49-13-59 1-51Z";

type Props = { stalk?: boolean; candied?: boolean };

/** Standing on the origin, 62 wide and 56 high. Its stalk rises 70 more. */
export const Cherry = stamp(({ stalk = false, candied = false }: Props) => {
  const tones = candied ? CANDIED : FRESH;
  return (
    <g>
      <path d={OUTLINE} fill={plump(tones)} />
      <Glow at={[2, -45]} rx={13} ry={7} colour={tones[3]} opacity={0.95} />
      <path d="M4-43C14-34 16-20 11-7 13-20 11-33 4-43Z" fill={tones[3]} fill-opacity={0.4} />
      <Gloss
        along={ovalArc({ at: [2, -46], rx: 11, ry: 6.5 }, 15, 110)}
        width={1.3}
        opacity={0.55}
      />
      <Shine at={[-1, -26]} rx={31} ry={28} bounce={tones[0]} />
      <path d={dot([-21.5, -25], 1.6, 2.2)} fill="#ffffff" fill-opacity={0.75} />
      {stalk && (
        <g fill="none">
          <path
            d="M2-45C1-74 10-102 28-122"
            stroke={linear(evenly("#6f8a3a", "#93ab52", "#5c5a26"), 90)}
            stroke-width={3.4}
          />
          <path d="M26-121 30-124" stroke="#6e4e26" stroke-width={6} />
        </g>
      )}
    </g>
  );
});
