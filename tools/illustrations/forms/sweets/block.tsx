import { stamp } from "../../kit/at";
import { brightness, darken, lighten, mix, SHADOW } from "../../kit/colour";
import { CastShadow, Gloss, Glow, Soft } from "../../kit/light";
import { distance, lerp, type Point, pointAt, sample, towards } from "../../kit/maths";
import { rectangle, turned } from "../../kit/outlines";
import { clip, linear, warmed } from "../../kit/paint";
import { polygon, xy } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { evenly, specks } from "../../kit/shading";
import { Crystals } from "./crystals";

/** How far each finish rounds the edges. */
const ROUNDING = { cut: 4, glossy: 13, sugared: 12, powdered: 26 };

export type BlockFinish = keyof typeof ROUNDING;

export const BLOCK_HALF = 64;

type Props = {
  colour: string;
  finish: BlockFinish;
  height: number;
  /** From 10 to 80, which keeps the same corner nearest. */
  facing: number;
  halfLength?: number;
};

function roundedPolygon(corners: readonly Point[], radius: number): string {
  const bends = corners.map((corner, index) => {
    const toNeighbour = (step: number): string => {
      const neighbour = pointAt(corners, (index + step + corners.length) % corners.length);
      return xy(towards(corner, neighbour, Math.min(0.5, radius / distance(corner, neighbour))));
    };
    return `${toNeighbour(-1)}Q${xy(corner)} ${toNeighbour(1)}`;
  });
  return `M${bends.join("L")}Z`;
}

function stretchOf(from: Point, to: Point): Point[] {
  return sample(4, (share) => towards(from, to, lerp(0.04, 0.86, share)));
}

function mirrorFill(colour: string): string {
  const reflection = lighten(warmed(colour, 0.3), 0.2);
  return linear(
    [
      [0.1, warmed(colour, 0.14)],
      [0.3, warmed(colour, 0.2)],
      [0.33, reflection],
      [0.5, warmed(colour, 0.26)],
      [0.53, warmed(colour, 0.12)],
      [1, colour],
    ],
    25,
  );
}

/** A sweet cut from a slab, standing on the origin with its shadow. */
export const Block = stamp(({ colour, finish, height, facing, halfLength = BLOCK_HALF }: Props) => {
  const outline = turned(rectangle(halfLength, BLOCK_HALF), facing);
  const cornersAt = (level: number): Record<"near" | "left" | "far" | "right", Point> => {
    const corners = projectAll(outline, level);
    return {
      near: pointAt(corners, 0),
      left: pointAt(corners, 1),
      far: pointAt(corners, 2),
      right: pointAt(corners, 3),
    };
  };
  const [foot, top] = [cornersAt(0), cornersAt(height)];
  const rounding = ROUNDING[finish];
  const silhouette = roundedPolygon(
    [foot.near, foot.left, top.left, top.far, top.right, foot.right],
    rounding,
  );
  const shaded = (amount: number): string =>
    mix(
      darken(colour, amount * lerp(0.3, 0.05, brightness(colour))),
      SHADOW,
      amount * lerp(0.34, 0.15, brightness(colour)),
    );
  // The faces reach past the silhouette, so that blurring softens only the edges between them.
  const face = (...corners: Point[]): string =>
    polygon([top.near, ...corners.map((corner) => towards(top.near, corner, 1.15))]);
  return (
    <g>
      <CastShadow d={polygon(projectAll(outline))} height={8} opacity={0.5} />
      <g clip-path={clip(silhouette)}>
        <path d={silhouette} fill={linear(evenly(warmed(colour, 0.08), shaded(0.4)), 80)} />
        <Soft blur={rounding / 4.5} margin={0.02}>
          <path
            d={face(top.right, foot.right, foot.near)}
            fill={linear(evenly(shaded(1.1), shaded(0.6)), 60)}
          />
          <path
            d={face(top.left, top.far, top.right)}
            fill={
              finish === "glossy"
                ? mirrorFill(colour)
                : linear(evenly(warmed(colour, 0.34), warmed(colour, 0.16)), 40)
            }
          />
        </Soft>

        <Glow
          at={towards(top.left, foot.near, 0.55)}
          rx={52}
          ry={26}
          turn={16}
          colour={warmed(colour, 0.5)}
          opacity={0.3}
        />
        {finish === "powdered" && (
          <path
            d={specks({ at: [0, -height / 2], rx: 100, ry: 100 }, 700, 0.6)}
            fill="#ffffff"
            fill-opacity={0.6}
          />
        )}
        {finish === "sugared" && (
          <Crystals at={[0, -height / 2]} rx={112} ry={104} size={1.4} turn={facing * 4} />
        )}
      </g>
      {finish === "glossy" && (
        <g>
          <Gloss along={stretchOf(top.near, top.left)} width={2.8} opacity={0.75} />
          <Gloss along={stretchOf(top.near, top.right)} width={1.5} opacity={0.3} />
          <Gloss along={stretchOf(top.near, foot.near)} width={2} opacity={0.25} />
        </g>
      )}
    </g>
  );
});
