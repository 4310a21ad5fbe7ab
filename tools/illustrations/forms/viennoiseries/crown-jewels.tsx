import type { VNode } from "preact";
import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { backToFront, cos, lerp, sin, times } from "../../kit/maths";
import { onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { Baton } from "../../toppings/baton";
import { Cherry } from "../../toppings/fruit/cherry";
import { CitrusSlice } from "../../toppings/fruit/citrus";
import { PearlSugar } from "../../toppings/sweets/sugar";

/** To the middle of the crown's dough. */
export const RING_RADIUS = 285;

const PEARLS = 330;
const JEWELS = 12;
const GREEN_MELON = { colour: "#5f9c3c", flesh: "#9cc455" };
const RED_MELON = { colour: "#dc3a26", flesh: "#ee6a3a" };

type Props = { progress: number };

export function SugarBelt({ progress }: Props): VNode {
  const random = seeded("belt");
  const pearls = times(Math.round(PEARLS * progress), (pearl) => {
    const up = random.between(2, 52);
    return {
      at: onEllipse(RING_RADIUS + 90 * cos(up), lerp(215, -35, pearl / PEARLS), [
        0,
        -52 - 78 * sin(up),
      ]),
    };
  });
  return (
    <g>
      {backToFront(pearls).map(({ at }, index) => (
        <PearlSugar at={at} shape={index % 5} scale={random.between(0.6, 1)} />
      ))}
    </g>
  );
}

function Jewel({ index, angle }: { index: number; angle: number }): VNode {
  if (index % 3 === 0) return <Cherry at={[0, 10]} scale={0.95} candied />;
  if (index % 3 === 1) {
    return (
      <g transform="scale(0.92 0.62)">
        <CitrusSlice fruit="orange" turn={angle} candied />
      </g>
    );
  }
  return (
    <Baton
      {...(index % 2 ? RED_MELON : GREEN_MELON)}
      at={[0, 8]}
      facing={angle + 50}
      length={135}
      width={44}
      height={18}
      bend={20}
    />
  );
}

export function CandiedJewels({ progress }: Props): VNode {
  const spots = times(Math.round(JEWELS * progress), (index) => {
    const angle = 100 + (index * 360) / JEWELS;
    return { at: onEllipse(RING_RADIUS - 4, angle, [0, -116]), angle, index };
  });
  return (
    <g>
      {backToFront(spots).map(({ at, angle, index }) => (
        <At at={at}>
          <Shadow at={[0, 8]} rx={38} opacity={0.35} />
          <Jewel index={index} angle={angle} />
        </At>
      ))}
    </g>
  );
}
