import { At, stamp } from "./at";
import { darken, dim, lighten, SHADOW } from "./colour";
import { CastShadow, Glow } from "./light";
import { lerp, type Point, sample, sin } from "./maths";
import { rectangle } from "./outlines";
import { clip, STEEL, topFill } from "./paint";
import { line, patch, polygon, taper, wobble } from "./paths";
import { Prism } from "./prism";
import { project, projectAll } from "./projection";
import { seeded } from "./random";
import { NON_STICK } from "./tin-colours";

// Food stands at the origin of each of these; their thickness lies below it.

type Size = { halfWidth: number; halfDepth: number };

export const WOOD = "#cfa36e";
const PAPER = "#f3ebdc";

export const Board = stamp(({ halfWidth, halfDepth }: Size) => {
  const thickness = 26;
  const outline = rectangle(halfWidth, halfDepth, 46);
  const top = polygon(projectAll(outline));
  const random = seeded("grain");
  const grain = sample(26, (row) => {
    const [start, length] = [random.between(-1.5, 0), random.between(1.2, 2.4)];
    const spine = sample(7, (share): Point => {
      const x = (start + share * length) * halfWidth;
      return [x, lerp(-halfDepth, halfDepth, row) + 9 * sin(x * 0.5 + row * 400)];
    });
    return taper(projectAll(spine), random.between(1, 4.5));
  });
  return (
    <g>
      <At at={[0, thickness]}>
        <CastShadow d={top} />
        <Prism
          outline={outline}
          bands={[
            { colour: darken(WOOD, 0.14), height: thickness - 2 },
            { colour: WOOD, height: 2 },
          ]}
        />
      </At>
      <path d={grain.join("")} clip-path={clip(top)} fill={darken(WOOD, 0.3)} fill-opacity={0.28} />
    </g>
  );
});

export const Paper = stamp(({ halfWidth, halfDepth }: Size) => {
  const side = (from: Point, to: Point): Point[] =>
    wobble(
      sample(6, (share) =>
        project([lerp(from[0], to[0], share) * halfWidth, lerp(from[1], to[1], share) * halfDepth]),
      ),
      1.8,
      from.join(),
    );
  const sheet = patch(
    side([-1, -1], [1, -1]),
    side([1, -1], [1, 1]),
    side([1, 1], [-1, 1]),
    side([-1, 1], [-1, -1]),
  );
  const random = seeded("creases");
  return (
    <g>
      <path
        d={sheet}
        transform="translate(2 3)"
        fill={SHADOW}
        fill-opacity={0.16}
        stroke={SHADOW}
        stroke-opacity={0.08}
        stroke-width={9}
      />
      <path d={sheet} fill={topFill(PAPER)} />
      {sample(7, (share) => (
        <At
          at={project([lerp(-0.75, 0.75, share) * halfWidth, random.around(0.6) * halfDepth])}
          turn={random.around(25)}
        >
          <Glow rx={halfWidth * 0.25} ry={9} opacity={0.4} />
          <Glow at={[2, 9]} rx={halfWidth * 0.25} ry={8} colour={SHADOW} opacity={0.05} />
        </At>
      ))}
    </g>
  );
});

export const Tray = stamp(({ halfWidth, halfDepth, lined = true }: Size & { lined?: boolean }) => {
  const outline = rectangle(halfWidth, halfDepth, 36);
  const floor = (margin: number, height: number): string =>
    polygon(projectAll(rectangle(halfWidth - 12, halfDepth - margin, 28), height));
  return (
    <g>
      <At at={[0, 8]}>
        <CastShadow d={polygon(projectAll(outline))} height={8} />
        <Prism
          outline={outline}
          bands={[
            { colour: dim(NON_STICK, 0.15), height: 12 },
            { colour: lighten(NON_STICK, 0.25), height: 4 },
          ]}
        />
      </At>
      <path d={floor(16, 8)} fill={dim(NON_STICK, 0.25)} />
      <path d={floor(24, 4)} fill={topFill(NON_STICK)} />
      {lined && <Paper at={[0, -3]} halfWidth={halfWidth - 30} halfDepth={halfDepth - 42} />}
    </g>
  );
});

export const Rack = stamp(({ halfWidth, halfDepth }: Size) => {
  const drop = 22;
  const wire = (from: Point, to: Point): string => line(projectAll([from, to]));
  const wires = sample(Math.round(halfWidth / 15), (share) => {
    const x = lerp(-1, 1, share) * (halfWidth - 30);
    return wire([x, -halfDepth], [x, halfDepth]);
  }).join("");
  const bars = [-0.45, 0.45].map((v) =>
    wire([-halfWidth, v * halfDepth], [halfWidth, v * halfDepth]),
  );
  const frame = polygon(projectAll(rectangle(halfWidth, halfDepth, 30))) + bars.join("");
  const feet = projectAll(rectangle(halfWidth - 60, halfDepth)).map(
    ([x, y]) => `M${x - 16} ${y}q16 ${drop * 2} 32 0`,
  );
  return (
    <g fill="none">
      <g transform={`translate(12 ${drop})`} stroke={SHADOW} stroke-opacity={0.07}>
        <path d={frame + wires} stroke-width={12} />
        <path d={frame + wires} stroke-width={6} />
      </g>
      <g stroke={dim(STEEL, 0.42)}>
        <path d={frame + feet.join("")} stroke-width={8} />
        <path d={wires} stroke-width={5} />
      </g>
      <path
        d={frame + wires}
        transform="translate(-1 -1)"
        stroke={lighten(STEEL, 0.7)}
        stroke-width={2}
      />
    </g>
  );
});
