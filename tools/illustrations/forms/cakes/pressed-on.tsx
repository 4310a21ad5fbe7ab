import type { VNode } from "preact";
import { At, stamp } from "../../kit/at";
import { browning, darken, mix } from "../../kit/colour";
import { along, lerp } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { topFill } from "../../kit/paint";
import { polygon, wobble } from "../../kit/paths";
import { project, projectAll } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { rectangular, scatterOn } from "../../kit/surface";
import type { Wall } from "../../kit/walls";
import { Chunk } from "../../toppings/chunk";
import { AlmondFlake } from "../../toppings/nuts/almond";
import { ChocolateCurl } from "../../toppings/sweets/chocolate";
import { COLOURS } from "../../vocabulary/colours";
import type { ToppingName } from "../../vocabulary/toppings";

type Coating = {
  /** The wall that one piece covers, in square pixels. */
  area: number;
  Piece(props: { shape: number; turn: number }): VNode;
};

const COATINGS = {
  "amandes effilées": {
    area: 420,
    Piece: ({ shape, turn }) => (
      <AlmondFlake shape={shape} toasted={shape > 1} turn={turn} scale={0.9} />
    ),
  },
  "amandes hachées": {
    area: 130,
    Piece: ({ shape, turn }) => (
      <Chunk
        shape={shape}
        colour={browning(0.1 + shape * 0.06)}
        at={[0, 6]}
        turn={turn}
        scale={0.45}
      />
    ),
  },
  "copeaux de chocolat": {
    area: 190,
    Piece: ({ shape, turn }) =>
      shape === 0 ? (
        <ChocolateCurl shape={shape} turn={90 + turn} scale={0.5} />
      ) : (
        <Flake
          shape={shape}
          colour={mix(COLOURS["chocolat noir"], COLOURS["chocolat au lait"], shape / 12)}
          turn={turn}
          scale={1.35}
        />
      ),
  },
  miettes: {
    area: 120,
    Piece: ({ shape, turn }) => (
      <Flake shape={shape} colour={browning(0.2 + shape * 0.05)} turn={turn} />
    ),
  },
} satisfies Partial<Record<ToppingName, Coating>>;

type CoatingName = keyof typeof COATINGS;

const SHAPES = 8;

const Flake = stamp(({ shape, colour }: { shape: number; colour: string }) => {
  const outline = polygon(wobble(projectAll(circle(13, 5)), 4.5, shape));
  return (
    <g>
      <path d={outline} transform="translate(1 2.5)" fill={darken(colour, 0.5)} />
      <path d={outline} fill={topFill(colour)} />
    </g>
  );
});

export function isCoating(name: string): name is CoatingName {
  return name in COATINGS;
}

type PressedOnProps = { coating: CoatingName; wall: Wall; height: number; progress?: number };

/** Nuts, crumbs or shavings stuck to a wall, up to a height. */
export function PressedOn({ coating, wall, height, progress = 1 }: PressedOnProps): VNode {
  const { area, Piece } = COATINGS[coating];
  const random = seeded(coating);
  const spots = scatterOn(
    rectangular(wall.length, height),
    Math.round((wall.length * height) / area),
  );
  return (
    <g>
      {spots
        .filter(({ order }) => order < progress)
        .map(({ order, local: [, v] }, index) => (
          <At
            at={project(along(wall.points, lerp(0.01, 0.99, order)), (height * (1 - v * 0.9)) / 2)}
          >
            <Piece shape={index % SHAPES} turn={random.around(65)} />
          </At>
        ))}
    </g>
  );
}
