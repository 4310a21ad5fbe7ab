import type { ComponentChildren, VNode } from "preact";
import { stamp } from "../../../kit/at";
import { darken, dim, lighten } from "../../../kit/colour";
import { Disc, roundWall } from "../../../kit/cylinder";
import { Shadow } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { cos, lerp, sample, sin, times } from "../../../kit/maths";
import { shifted } from "../../../kit/outlines";
import { linear } from "../../../kit/paint";
import { taper } from "../../../kit/paths";
import { arc, onEllipse } from "../../../kit/projection";
import { clipAbove, round } from "../../../kit/surface";

const WICKER = "#c9a468";
const RADIUS = 425;
const FOOT_RADIUS = 340;
const HEIGHT = 112;
const ROWS = 8;
const STAKES = 20;
const OPENING = round(RADIUS, { at: [0, -HEIGHT] });

function Withy({
  through,
  width,
  colour,
}: {
  through: Point[];
  width: number;
  colour: string;
}): VNode {
  return (
    <g>
      <path
        d={taper(through, width, width / 2)}
        fill={colour}
        stroke={darken(colour, 0.36)}
        stroke-width={1.8}
      />
      <path
        d={taper(shifted(through, [0, -width * 0.18]), width * 0.32)}
        fill={lighten(colour, 0.36)}
      />
    </g>
  );
}

function wickerAt(angle: number): string {
  return darken(WICKER, 0.08 + 0.13 * cos(angle));
}

const Weave = stamp(() => (
  <g>
    <path d={roundWall(FOOT_RADIUS, HEIGHT, RADIUS)} fill={darken(WICKER, 0.55)} />
    {times(ROWS, (row) =>
      times(STAKES / 2 + 1, (pair) => {
        const middle = ((pair * 2 + (row % 2)) * 180) / STAKES;
        const level = (row + 0.3) / ROWS;
        const [from, to] = [Math.max(0, middle - 8.5), Math.min(180, middle + 8.5)];
        const through = arc(lerp(FOOT_RADIUS, RADIUS, level), from, to, [0, -HEIGHT * level]);
        return (
          from < to && (
            <Withy
              through={through}
              width={22}
              colour={darken(wickerAt(middle), 0.12 * (1 - level))}
            />
          )
        );
      }),
    )}
  </g>
));

const HalfRim = stamp(({ from }: { from: number }) => (
  <g>
    {sample(34, (share) => {
      const angle = from + share * 180;
      const through = [-1, 0, 1].map((step) =>
        onEllipse(RADIUS + step * 10, angle + step * 6, [0, step * 7 * sin(angle) - HEIGHT]),
      );
      return <Withy through={through} width={17} colour={wickerAt(angle)} />;
    })}
  </g>
));

type Props = { napkin: string; children: ComponentChildren };

/** A wicker basket lined with a napkin, standing on the origin, 870 wide. */
export function BreadBasket({ napkin, children }: Props): VNode {
  return (
    <g>
      <Shadow at={[8, 4]} rx={FOOT_RADIUS + 24} opacity={0.45} />
      <Disc
        at={OPENING.at}
        radius={RADIUS}
        fill={linear([
          [0, dim(napkin, 0.22)],
          [0.55, napkin],
          [1, lighten(napkin, 0.15)],
        ])}
      />
      <Shadow at={[-20, -70]} rx={320} opacity={0.35} />
      <HalfRim from={180} />
      <g clip-path={clipAbove(OPENING)}>{children}</g>
      <Weave />
      <HalfRim from={0} />
    </g>
  );
}
