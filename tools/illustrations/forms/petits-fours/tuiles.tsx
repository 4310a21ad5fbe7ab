import type { ComponentChildren, VNode } from "preact";
import type { Figure } from "../../figure";
import { OnPlane, stamp } from "../../kit/at";
import { type Attitude, oriented, seen } from "../../kit/attitude";
import { browning, SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import {
  add,
  cos,
  distance,
  ORIGIN,
  type Point,
  polar,
  rotated,
  sample,
  scaled,
  sin,
  through,
  towards,
} from "../../kit/maths";
import { towardsViewer } from "../../kit/mesh";
import { linear, url } from "../../kit/paint";
import { blob, polygon } from "../../kit/paths";
import { seeded, unevenness } from "../../kit/random";
import { Sculpted, type Skin } from "../../kit/sculpted";
import { Shadowed } from "../../kit/shadowed";
import type { Vertex } from "../../kit/space";
import { round, scatterOn } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { batchOf } from "../batch";
import { crackle } from "../crackle";
import { type DrawnLayer, hasLayer } from "../layers";
import { BakedFlake } from "./baked-flake";

const RADIUS = 108;
/** Of the pin that it cooled on. */
const BEND = 84;
const WRAP = (RADIUS / BEND) * (180 / Math.PI);
const HEIGHT = BEND * (1 - cos(WRAP));

type Props = Attitude & { variant?: number };

/** From the flat disc to the bent one. */
function draped([x, y]: Point): Vertex {
  const angle = (y / RADIUS) * WRAP;
  return [x, BEND * sin(angle), BEND * (cos(angle) - cos(WRAP))];
}

function edgeAt(share: number, variant: number): Point {
  return polar(RADIUS + 5 * unevenness(polar(110, share * 360), variant), share * 360);
}

function isInView([, y]: Point, attitude: Attitude): boolean {
  const angle = (y / RADIUS) * WRAP;
  return towardsViewer(oriented([0, sin(angle), cos(angle)], attitude)) > 0.04;
}

/** The shade under a tuile is what shows that it arches. */
function Arched({
  attitude,
  children,
}: {
  attitude: Attitude;
  children: ComponentChildren;
}): VNode {
  return (
    <g>
      <Glow
        at={add(seen([-RADIUS * 0.08, 0, 0], attitude), [6, 0])}
        rx={RADIUS}
        ry={RADIUS * 0.5}
        colour={SHADOW}
        opacity={0.55}
      />
      <Shadowed>{children}</Shadowed>
    </g>
  );
}

type WaferProps = Props & { heats: number[]; shine: number; children?: ComponentChildren };

function Wafer({ variant = 0, heats, shine, children, ...attitude }: WaferProps): VNode {
  const skin: Skin = (u, v) => {
    const point = scaled(edgeAt(u, variant), 1 - v);
    return {
      at: draped(point),
      colour: browning(through(heats, v) + 0.08 * unevenness(point, variant)),
    };
  };
  const rim = polygon(sample(57, (share) => seen(draped(edgeAt(share, variant)), attitude)));
  return (
    <g>
      <Texture of="crust">
        <path
          d={rim}
          fill={linear(
            [
              [0, browning(0.82)],
              [1, browning(0.58)],
            ],
            90,
          )}
          stroke={browning(0.55)}
          stroke-width={3}
        />
        <Sculpted skin={skin} facets={[56, 18]} attitude={attitude} shine={shine} />
      </Texture>
      {children}
    </g>
  );
}

export const AlmondTuile = stamp(({ variant = 0, ...attitude }: Props) => {
  const random = seeded(variant);
  const flakes = scatterOn(round(1), 27, variant, 0.7).map(({ local }) =>
    scaled(local, RADIUS * 0.92),
  );
  return (
    <Arched attitude={attitude}>
      <Wafer
        {...attitude}
        variant={variant}
        heats={[0.68, 0.44, 0.3, 0.24, 0.22, 0.2]}
        shine={0.25}
      >
        {flakes
          .filter((centre) => isInView(centre, attitude))
          .map((centre) => {
            const turn = random.between(0, 360);
            const heat = random.between(0, 0.16) + (0.16 * distance(ORIGIN, centre)) / RADIUS;
            return (
              <OnPlane
                place={(point) =>
                  seen(draped(add(centre, rotated(scaled(point, 0.85), turn))), attitude)
                }
              >
                <BakedFlake heat={heat} />
              </OnPlane>
            );
          })}
      </Wafer>
    </Arched>
  );
});

export const LaceTuile = stamp(({ variant = 0, ...attitude }: Props) => {
  const random = seeded(variant);
  const holes = crackle(170, 0.02, variant)
    .filter(
      ({ centre }) => distance(ORIGIN, centre) < 0.98 && isInView(scaled(centre, RADIUS), attitude),
    )
    .map(({ centre, edge }) => {
      const size = random.between(0.4, 0.98);
      return blob(
        edge.map((point) =>
          seen(draped(scaled(towards(centre, point, size), RADIUS * 0.96)), attitude),
        ),
      );
    })
    .join("");
  const pierced = url(
    <mask>
      <circle r={RADIUS * 2} fill="#ffffff" />
      <path d={holes} />
    </mask>,
  );
  return (
    <Arched attitude={attitude}>
      <g mask={pierced}>
        <Wafer {...attitude} variant={variant} heats={[0.64, 0.47, 0.4, 0.35]} shine={0.4}>
          <path d={holes} transform="translate(-0.8 -1.2)" fill={browning(0.76)} />
          <path d={holes} transform="translate(0.7 1)" fill={browning(0.08)} />
        </Wafer>
      </g>
    </Arched>
  );
});

export function tuileOf(layers: readonly DrawnLayer[]): typeof AlmondTuile {
  return hasLayer(layers, "trous") ? LaceTuile : AlmondTuile;
}

function drawPiece(layers: readonly DrawnLayer[]): Figure {
  const Tuile = tuileOf(layers);
  const top = round(60, { at: [0, -HEIGHT] });
  return {
    art: <Tuile facing={-72} rise={-5} />,
    footprint: round(98),
    height: HEIGHT,
    top,
    workPoint: top.at,
  };
}

export default batchOf({ drawPiece, columns: 3, rows: 2 });
