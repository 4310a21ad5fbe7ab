import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { type Attitude, seen } from "../../kit/attitude";
import { browning, darken, lighten } from "../../kit/colour";
import { Gloss, Shadow, Soft } from "../../kit/light";
import { add, lerp, polar, sample, sin, through } from "../../kit/maths";
import { circle, fluted, resized } from "../../kit/outlines";
import { clip, lit, radial, topFill } from "../../kit/paint";
import { blob, polygon, wobble } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { seeded, unevenness } from "../../kit/random";
import { cutFaceOf, farHalfOf, Sculpted, type Skin } from "../../kit/sculpted";
import { Shadowed } from "../../kit/shadowed";
import { strewnOver } from "../../kit/silhouettes";
import { round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { NON_STICK } from "../../kit/tin-colours";
import { MetalWall } from "../../utensils/metal-wall";
import { COPPER } from "../../utensils/pan-handle";
import { batchOf } from "../batch";
import { toppedPiece } from "../figures";
import { type DrawnLayer, splitBody } from "../layers";
import { moulded } from "./moulded";

const FLUTES = 12;
const HEIGHT = 138;
/** From the foot, up the wall, over the crown and down into its dimple. */
const PROFILE = {
  radii: [76, 82, 79, 75, 71, 62, 46, 32, 22, 0],
  heights: [0, 12, 48, 86, 116, 134, HEIGHT, 128, 121, 123],
  heats: [0.95, 0.98, 0.92, 0.88, 0.84, 0.78, 0.68, 0.66, 0.72, 0.56],
  fluting: [0.6, 0.9, 1, 1, 1, 1, 1, 0.6, 0, 0],
};
const CUSTARD = "#f5d684";

const CRUST: Skin = (u, v) => {
  const groove = (1 - Math.abs(sin(u * 180 * FLUTES))) * through(PROFILE.fluting, v);
  const [x, y] = polar(through(PROFILE.radii, v) * (1 - 0.15 * groove), u * 360);
  const height = through(PROFILE.heights, v) * (1 - 0.07 * groove);
  const heat = through(PROFILE.heats, v) - 0.2 * groove ** 2 + 0.09 * unevenness([x, height]);
  return { at: [x, y, height], colour: browning(heat) };
};

function Inside({ attitude }: { attitude: Attitude }): VNode {
  const outline = cutFaceOf(CRUST, attitude);
  const face = polygon(outline);
  const random = seeded("cells");
  const cells = strewnOver(outline, 210)
    .map((at) => {
      const size = random.pick([1.2, 1.8, 2.6, 3.4, 4.8]);
      return blob(
        wobble(
          circle(size, 6).map(([x, y]) => add(at, [x, y * 2.1])),
          size * 0.3,
          at.join(),
        ),
      );
    })
    .join("");
  return (
    <g clip-path={clip(face)}>
      <path d={face} fill={topFill(CUSTARD)} />
      <path d={cells} transform="translate(1 1.4)" fill={lighten(CUSTARD, 0.7)} />
      <path d={cells} fill={darken(CUSTARD, 0.24)} />
      <Soft blur={4}>
        <path d={face} fill="none" stroke={browning(0.55)} stroke-width={20} />
      </Soft>
      <path
        d={polygon(wobble(outline, 0.8))}
        fill="none"
        stroke={browning(0.94)}
        stroke-width={9}
      />
    </g>
  );
}

/** Standing on the origin, 164 wide. */
export const Cannele = stamp(({ cut = false, facing = 0 }: { cut?: boolean; facing?: number }) => {
  const attitude = { facing };
  const litFlutes = cut ? [] : [2, 3, 4, 5];
  return (
    <g>
      {!cut && <Shadow rx={82} />}
      <Shadowed>
        <Texture of="crust">
          <Sculpted
            skin={cut ? farHalfOf(CRUST) : CRUST}
            facets={[FLUTES * 10, 36]}
            attitude={attitude}
            shine={0.6}
          />
        </Texture>
        {cut && <Inside attitude={attitude} />}
      </Shadowed>
      {litFlutes.map((flute) => (
        <Gloss
          along={wobble(
            sample(8, (share) =>
              seen(CRUST((flute * 0.9 + 0.9) / FLUTES, lerp(0.14, 0.47, share)).at, attitude),
            ),
            0.5,
            flute,
          )}
          width={2.2}
          opacity={0.14 * flute}
        />
      ))}
    </g>
  );
});

const MOUTH = fluted(84, FLUTES, 10);
const FOOTPRINT = round(92, { halfDepth: 104 });

const CopperMould = stamp(() => (
  <g>
    <Shadow rx={74} />
    <MetalWall outline={MOUTH} height={HEIGHT} foot={0.84} colour={COPPER} />
  </g>
));

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  return toppedPiece(
    {
      body: <Cannele />,
      footprint: FOOTPRINT,
      height: HEIGHT,
      top: round(56, { at: [0, -HEIGHT] }),
    },
    layers,
    variant,
  );
}

function drawInMould(layers: readonly DrawnLayer[], variant: number): Figure {
  const [{ name, colour }, ...above] = splitBody(layers, "acajou");
  const isRaw = name === "vanille";
  const level = HEIGHT - (isRaw ? 18 : 4);
  const inside = resized(MOUTH, 0.97);
  const body = (
    <g clip-path={clip(polygon(projectAll(inside, HEIGHT)))}>
      <Texture of={isRaw ? undefined : "sponge"}>
        <path
          d={polygon(projectAll(inside, level))}
          fill={
            isRaw
              ? topFill(colour)
              : radial([
                  [0, lit(colour, 0.3)],
                  [0.65, colour],
                  [1, darken(colour, 0.5)],
                ])
          }
        />
      </Texture>
    </g>
  );
  return toppedPiece(
    { body, footprint: FOOTPRINT, height: HEIGHT, top: round(70, { at: [0, -level] }) },
    above,
    variant,
  );
}

export default moulded(batchOf({ drawPiece, columns: 3, rows: 2 }), {
  filled: { drawPiece: drawInMould, columns: 4, rows: 2 },
  empty: <CopperMould />,
  plate: NON_STICK,
});
