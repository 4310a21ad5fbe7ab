import type { ComponentChildren, VNode } from "preact";
import type { Figure } from "../../figure";
import { dim, lighten } from "../../kit/colour";
import { Cord } from "../../kit/cord";
import { CastShadow, Gloss } from "../../kit/light";
import { lerp, type Point, sample } from "../../kit/maths";
import { linear, metalFill } from "../../kit/paint";
import { curve, line, polygon, wobble } from "../../kit/paths";
import {
  clipAbove,
  inset,
  pathOf,
  pointOn,
  raised,
  rectangular,
  type Surface,
} from "../../kit/surface";
import { TIN_LIP, TINPLATE } from "../../kit/tin-colours";
import type { FormProps, SolidForm } from "../form";
import { type ColourLayer, coloursOf, splitBody, Toppings } from "../layers";
import { Spread } from "../spread";
import { isBatter } from "./baked";
import { alongCake, type CakeLie, Flank, OnEnd } from "./lengthwise";
import { LOAF, Loaf, loafSection, riseAt } from "./loaf";
import { Runs } from "./runs";

const LIE: CakeLie = { halfLength: 330, turn: -22 };
const FOOTPRINT = rectangular(LIE.halfLength + 10, LOAF.halfWidth + 8, { turn: LIE.turn });
const RIM = raised(FOOTPRINT, LOAF.height - 14);
const BATTER = raised(inset(FOOTPRINT, 5), LOAF.height - 46);
const CRUST: Surface = { ...raised(inset(FOOTPRINT, 36), LOAF.height + 22), dome: LOAF.hump - 24 };
/** The three corners in view, from left to right. */
const CORNERS: Point[] = [
  [-1, -1],
  [-1, 1],
  [1, 1],
];
const LIP = CORNERS.map((corner) => pointOn(RIM, corner));

function Tin({ children }: { children: ComponentChildren }): VNode {
  const foot = CORNERS.map((corner) => pointOn(inset(FOOTPRINT, 18), corner));
  const wall = (from: number): string =>
    polygon([...LIP.slice(from, from + 2), ...foot.slice(from, from + 2).toReversed()]);
  return (
    <g>
      <path
        d={pathOf(RIM)}
        fill={metalFill(dim(TINPLATE, 0.1), 180)}
        stroke={TIN_LIP}
        stroke-width={9}
      />
      <g clip-path={clipAbove(RIM)}>{children}</g>
      <path
        d={wall(0)}
        fill={linear(
          [
            [0, lighten(TINPLATE, 0.5)],
            [1, TINPLATE],
          ],
          60,
        )}
      />
      <path d={wall(1)} fill={metalFill(TINPLATE)} />
      <path d={line(LIP)} fill="none" stroke={TIN_LIP} stroke-width={9} />
    </g>
  );
}

/** On batter, a second colour is the thread of butter along which the loaf will split. */
function Batter({ body, thread }: { body: ColourLayer; thread?: ColourLayer }): VNode {
  const middle = sample(7, (share) =>
    pointOn(BATTER, [lerp(-0.85, 0.85, share * (thread?.progress ?? 1)), -0.1]),
  );
  return (
    <g>
      <Spread colour={body.colour} surface={BATTER} />
      {thread && <Cord d={curve(wobble(middle, 2))} width={18} colour={thread.colour} />}
    </g>
  );
}

function Glaze({ layer: { colour, progress } }: { layer: ColourLayer }): VNode {
  const shoulder = CORNERS.map(([station, side]) =>
    alongCake(LIE, station, [side * LOAF.halfWidth, -LOAF.height]),
  );
  const capAt = (station: number): Point[] =>
    loafSection(riseAt(station, false)).filter(([, y]) => y <= -LOAF.height);
  return (
    <g>
      {[0, 1].map((from) => (
        <Runs
          edge={shoulder.slice(from, from + 2)}
          colour={colour}
          reach={LOAF.height * 0.8 * progress}
        />
      ))}
      <Flank lie={LIE} sectionAt={capAt} colourAt={() => colour} />
      <OnEnd lie={LIE}>
        <path d={polygon(capAt(-1))} fill={colour} />
      </OnEnd>
      <Gloss
        along={sample(5, (share) => pointOn(CRUST, [lerp(-0.7, 0.5, share), 0.3]))}
        width={5}
        opacity={0.55}
      />
    </g>
  );
}

function draw({ layers, place }: FormProps): Figure {
  const [body, ...above] = splitBody(layers, "doré");
  const [coat] = coloursOf(above);
  const isRaw = place === "moule" && isBatter(body);
  const top = isRaw ? inset(BATTER, 12) : CRUST;
  const cake = (
    <g>
      {isRaw ? <Batter body={body} thread={coat} /> : <Loaf lie={LIE} colour={body.colour} />}
      {coat && !isRaw && <Glaze layer={coat} />}
      <Toppings layers={above} surface={top} />
    </g>
  );
  const art = (
    <g>
      <CastShadow d={pathOf(inset(FOOTPRINT, 12))} height={16} opacity={0.5} />
      {place === "moule" ? <Tin>{cake}</Tin> : cake}
    </g>
  );
  return {
    art,
    footprint: FOOTPRINT,
    height: LOAF.height + (isRaw ? 0 : LOAF.hump / 2),
    top,
    workPoint: pointOn(top, [0.15, 0]),
  };
}

export default { kind: "solid", usualPlace: "planche", tins: ["moule"], draw } satisfies SolidForm;
