import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { clip, lit, radial } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { inset, narrowerHalf, pathOf, pointOn, raised, type Surface } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import { arcOn } from "./mixture";

type Props = { colour: string; surface: Surface };

const DEEP_WATER = "#93b4c0";

/** `darken` warms a colour, which would make water look dirty. */
export function depthOf(colour: string, amount: number): string {
  return colour === COLOURS.eau ? DEEP_WATER : darken(colour, amount);
}

/** A liquid that the light goes through, down to the floor of its vessel. */
export function Clear({ colour, surface }: Props): VNode {
  const reach = narrowerHalf(surface);
  const shape = pathOf(surface);
  const floor = raised(inset(surface, reach * 0.14), -reach * 0.16);
  return (
    <g>
      <path
        d={shape}
        fill={radial(
          [
            [0, lit(colour, 0.3)],
            [0.5, colour],
            [1, depthOf(colour, 0.34)],
          ],
          [0.58, 0.66],
          0.68,
        )}
        fill-opacity={0.94}
      />
      <g clip-path={clip(shape)} fill={lit(colour, 0.6)}>
        <path d={pathOf(floor)} fill-opacity={0.16} />
        <path d={taper(arcOn(floor, 1, 255, 370), reach * 0.025)} fill-opacity={0.5} />
      </g>
    </g>
  );
}

/** The meniscus and the window's reflection. */
export function Sheen({ colour, surface }: Props): VNode {
  const reach = narrowerHalf(surface);
  return (
    <g>
      <path
        d={pathOf(inset(surface, 2))}
        fill="none"
        stroke={lit(colour, 0.55)}
        stroke-opacity={0.6}
        stroke-width={3}
      />
      <Glow
        at={pointOn(surface, [-0.34, -0.36])}
        rx={reach * 0.5}
        ry={reach * 0.13}
        turn={-14}
        opacity={0.26}
      />
      <Gloss along={arcOn(surface, 0.84, 196, 252)} width={reach * 0.022} opacity={0.8} />
      <Gloss along={arcOn(surface, 0.84, 257, 268)} width={reach * 0.014} opacity={0.7} />
      <Gloss along={arcOn(surface, 0.86, -12, 26)} width={reach * 0.012} opacity={0.4} />
    </g>
  );
}

/** Rings spreading from the middle of a thin liquid. */
export function Ripples({ colour, surface }: Props): VNode {
  const rings = [0.18, 0.36, 0.58]
    .flatMap((radius, index) => [
      arcOn(surface, radius, 150 + index * 25, 300 + index * 15),
      arcOn(surface, radius, index * 20 - 25, 115),
    ])
    .map((ring) => taper(ring, narrowerHalf(surface) * 0.018))
    .join("");
  return (
    <g>
      <path d={rings} transform="translate(1 4)" fill={depthOf(colour, 0.2)} fill-opacity={0.3} />
      <path d={rings} fill={lit(colour, 0.7)} fill-opacity={0.55} />
    </g>
  );
}
