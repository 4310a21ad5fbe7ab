import type { VNode } from "preact";
import { FLUTED_TART } from "../../forms/tarts/tarte";
import pomme from "../../ingredients/fruit/pomme";
import { At, Flat, stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { type Point, polar, times } from "../../kit/maths";
import { Mottle } from "../../kit/mottle";
import { radial } from "../../kit/paint";
import { patch, taper } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { seeded } from "../../kit/random";
import { inset, pathOf, raised } from "../../kit/surface";
import type { HeroProps } from "../hero";
import { fillingTop, WholeTart } from "./parts/filled-tart";

const TOP = fillingTop(FLUTED_TART);
/** From the edge to the heart of the rose. */
const RINGS = [
  { reach: 232, slices: 40, scale: 1.12 },
  { reach: 124, slices: 24, scale: 1 },
  { reach: 42, slices: 9, scale: 0.66 },
];
const BACK: Point[] = [
  [-70, 8],
  [-44, -20],
  [0, -32],
  [44, -20],
  [70, 8],
];
const CRESCENT = patch(BACK, [
  [70, 8],
  [0, 16],
  [-70, 8],
]);

/** Seen from above, glazed, its thin back caught by the heat. */
const RoastedSlice = stamp(({ heat }: { heat: number }) => (
  <g>
    <path d={CRESCENT} transform="translate(0 -7)" fill={browning(0.85)} fill-opacity={0.32} />
    <path
      d={CRESCENT}
      fill={radial(
        [
          [0.55, "#fdeaa8"],
          [0.8, "#f6cf6c"],
          [1, browning(heat - 0.15)],
        ],
        [0.5, 1],
        1,
      )}
    />
    <path d={taper(BACK, 4 + heat * 4, 1)} fill={browning(heat)} />
    <Gloss
      along={[
        [-42, -11],
        [-18, -20],
        [12, -21],
      ]}
      width={3.4}
      opacity={0.65}
    />
  </g>
));

export default function TarteAuxPommes({ palette }: HeroProps): VNode {
  const random = seeded("apple rose");
  return (
    <g>
      <pomme.Portion at={[165, 268]} palette={palette} scale={1.2} />
      <At at={[555, 490]} scale={1.14}>
        <Plate radius={405} />
        <WholeTart size={FLUTED_TART} crust={browning(0.46)} filling={browning(0.42)} />
        {RINGS.map(({ reach, slices, scale }, ring) => (
          <Flat at={raised(TOP, 8 + ring * 8).at}>
            {ring > 0 && (
              <Glow
                at={[4, 16]}
                rx={reach + 125 * scale}
                ry={reach + 125 * scale}
                colour={browning(0.8)}
                opacity={1}
              />
            )}
            {times(slices, (slice) => {
              const angle = 250 + (slice * 360) / slices;
              return (
                <RoastedSlice
                  at={polar(reach + random.around(4), angle)}
                  turn={angle + 14 + random.around(4)}
                  scale={scale}
                  heat={random.pick([0.55, 0.66, 0.74, 0.88])}
                />
              );
            })}
          </Flat>
        ))}
        <Mottle d={pathOf(raised(inset(TOP, 8), 8))} colour="#d8801c" size={120} opacity={0.42} />
      </At>
    </g>
  );
}
