import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { Dollop } from "../../kit/dollop";
import { lerp } from "../../kit/maths";
import { mouthOf, profileOf, radiusAt } from "../../kit/profile";
import { inset, round } from "../../kit/surface";
import { COLOURS, type ColourName } from "../../vocabulary/colours";
import { coloursOf, type DrawnLayer, Toppings } from "../layers";
import { Glass } from "./glass";
import { servingsOf } from "./servings";
import { ChunkyStratum, CreamStratum } from "./stratum";

const TUMBLER = profileOf({ 0: 52, 6: 58, 60: 62, 120: 66, 180: 70 });
const FLOOR = 12;
const FULL = 150;
/** Where each layer ends, in a glass that starts with biscuit. Anything else fills it at once. */
const LEVELS = [44, 86, 126, 166];
const GARNISH_SCALE = 0.7;

const Stratum = stamp(({ name, from, to }: { name: ColourName; from: number; to: number }) => {
  const band = { profile: TUMBLER, from, to, colour: COLOURS[name] };
  if (name === "biscuit" || name === "fraise")
    return <ChunkyStratum {...band} rough={name === "biscuit"} />;
  return <CreamStratum {...band} />;
});

export function drawVerrine(layers: readonly DrawnLayer[]): Figure {
  const colours = coloursOf(layers);
  const isLayered = colours[0]?.name === "biscuit" && colours.length <= LEVELS.length;
  const levelOf = (count: number): number =>
    isLayered
      ? (LEVELS[count - 1] ?? FLOOR)
      : lerp(FLOOR, FULL, count / Math.max(1, colours.length));
  const level = levelOf(colours.length);
  const dome = level > FULL ? colours.at(-1) : undefined;
  const top = round(radiusAt(TUMBLER, level) - 8, {
    at: [0, -level - (dome ? 14 : 0)],
    scale: GARNISH_SCALE,
  });
  const garnish = <Toppings layers={layers} surface={dome ? inset(top, 16) : top} />;
  const { radius, height } = mouthOf(TUMBLER);
  const art = (
    <Glass
      profile={TUMBLER}
      heaped={
        <>
          {dome && <Dollop at={[0, -level - 2]} colour={dome.colour} scale={0.63} />}
          {garnish}
        </>
      }
    >
      {colours.map(({ name }, index) => (
        <Stratum name={name} from={levelOf(index)} to={levelOf(index + 1)} />
      ))}
    </Glass>
  );
  return { art, footprint: round(radius), height: height + 40, top, workPoint: top.at };
}

export default servingsOf(drawVerrine, { columns: 3, rows: 1 });
