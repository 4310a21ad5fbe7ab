import type { VNode } from "preact";
import { LIGHT } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { backToFront, lerp, sample, times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { ballFill } from "../../kit/paint";
import { blob, dot, wobble } from "../../kit/paths";
import { OnWall } from "../../kit/prism";
import { onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";
import type { Wall } from "../../kit/walls";
import { STRAWBERRY_SHAPES, Strawberry, StrawberryHalf } from "../../toppings/fruit/strawberry";
import { COLOURS } from "../../vocabulary/colours";

type RowProps = { wall: Wall; height: number };

const BERRY_WIDTH = 88;
const CHERRY_SPACING = 78;

/** Halved strawberries standing along a wall, cut side out. */
export function StrawberryRow({ wall, height }: RowProps): VNode {
  const count = Math.round(wall.length / BERRY_WIDTH);
  return (
    <g>
      {times(count, (index) => (
        <OnWall wall={wall} share={(index + 0.5) / count} height={height}>
          <StrawberryHalf shape={index % STRAWBERRY_SHAPES} scale={0.95} />
        </OnWall>
      ))}
    </g>
  );
}

/** The far half of the same row in a ring, seen from inside. */
export function FarStrawberries({ radius, height }: { radius: number; height: number }): VNode {
  const berries = sample(11, (share) => ({
    at: onEllipse(radius - 34, lerp(188, 352, share), [0, -height]),
  }));
  return (
    <g>
      {backToFront(berries).map(({ at }, index) => (
        <Strawberry at={at} shape={index % STRAWBERRY_SHAPES} scale={0.92} />
      ))}
    </g>
  );
}

/** Sour cherries caught in a layer of cream, which their juice stains. */
export function CherryRow({ wall, height }: RowProps): VNode {
  const random = seeded(height);
  const count = Math.round(wall.length / CHERRY_SPACING);
  return (
    <g>
      {times(count, (index) => (
        <OnWall
          wall={wall}
          share={(index + 0.5 + random.around(0.2)) / count}
          height={height + random.around(2)}
        >
          <Glow rx={38} ry={22} colour={COLOURS["rose vif"]} opacity={0.7} />
          <path
            d={blob(wobble(circle(22, 8), 1.5, index))}
            transform="scale(1 0.72)"
            fill={ballFill("#94182c")}
          />
          <path d={dot([-7, -6], 5, 2.4)} fill={LIGHT} fill-opacity={0.7} />
        </OnWall>
      ))}
    </g>
  );
}
