import type { VNode } from "preact";
import { CutThrough } from "../../forms/sweets/set-nuts";
import { At, stamp } from "../../kit/at";
import { Board } from "../../kit/boards";
import { roundWall } from "../../kit/cylinder";
import { Glow, Shadow } from "../../kit/light";
import { add, lerp, type Point, polar, sample, times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { clip, linear, topFill, wallFill, warmed } from "../../kit/paint";
import { blob, patch, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { evenly, specks } from "../../kit/shading";
import { rectangular, scatterOn } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { inTurn, leanOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";

const CHOCOLATE = warmed(COLOURS["chocolat noir"], 0.06);
const RADIUS = 100;
const LENGTH = 520;
const INCLUSIONS = 19;

/** The cut, seen square on around the origin, in its rind of icing sugar. */
const CutFace = stamp(({ shape }: { shape: number }) => {
  const random = seeded(shape);
  return (
    <g>
      <path
        d={blob(wobble(circle(RADIUS, 16), 2.5, shape))}
        fill={topFill(CHOCOLATE)}
        stroke={COLOURS.farine}
        stroke-width={4.5}
      />
      <path d={specks({ rx: 90, ry: 90 }, 70, 1.8, shape)} fill={COLOURS.doré} fill-opacity={0.8} />
      {times(INCLUSIONS, (index) => (
        <CutThrough
          at={polar(80 * Math.sqrt((index + 0.4) / INCLUSIONS), index * 137.5 + shape * 70)}
          kind={inTurn(["biscuit", "hazelnut", "biscuit"], index)}
          turn={random.around(180)}
          scale={random.between(0.55, 1.05)}
        />
      ))}
    </g>
  );
});

/** Its cut end is on the origin, and it runs to the right. */
function Sausage(): VNode {
  const side = (y: number): Point[] => sample(9, (share) => [share * LENGTH, y]);
  const end = sample(5, (share) => add([LENGTH, 0], polar(RADIUS, lerp(-60, 60, share))));
  const skin = patch(wobble([...side(-RADIUS), ...end, ...side(RADIUS).toReversed()], 3.5));
  const flank = rectangular(LENGTH * 0.6, RADIUS * 2, { at: [LENGTH * 0.6, 0] });
  const dusted = { at: flank.at, rx: LENGTH * 0.8, ry: RADIUS * 1.3 };
  return (
    <g>
      <Shadow at={[LENGTH / 2, RADIUS - 6]} rx={LENGTH * 0.58} ry={42} opacity={0.55} />
      <Texture of="dough">
        <path
          d={skin}
          fill={linear(evenly("#eee2d6", "#fffcf6", "#f0e4d8", "#c8ae9c", "#8e6c58"), 90)}
        />
      </Texture>
      <g clip-path={clip(skin)}>
        {scatterOn(flank, 54).map(({ at }, index) => (
          <Glow
            at={at}
            rx={16 + (index % 4) * 9}
            turn={leanOf(index)}
            colour={COLOURS.cacao}
            opacity={0.2 + (index % 3) * 0.13}
          />
        ))}
        <path d={specks(dusted, 600, 1, 1)} fill={COLOURS.cacao} fill-opacity={0.5} />
        <path d={specks(dusted, 1400, 1.3, 2)} fill="#ffffff" fill-opacity={0.7} />
      </g>
      <g transform="scale(0.74 1)">
        <CutFace shape={0} />
      </g>
    </g>
  );
}

function Slice({ at, shape }: { at: Point; shape: number }): VNode {
  const thickness = 26;
  return (
    <At at={at} scale={1.12}>
      <Shadow rx={RADIUS - 4} opacity={0.5} />
      <Texture of="crust">
        <path d={roundWall(RADIUS + 1, thickness)} fill={wallFill("#e4d6c8")} />
      </Texture>
      <g transform={`translate(0 ${-thickness - 4})scale(1 0.58)`}>
        <CutFace shape={shape} />
      </g>
    </At>
  );
}

export default function SaucissonAuChocolat(): VNode {
  return (
    <g>
      <Board at={[540, 470]} halfWidth={480} halfDepth={440} />
      <At at={[350, 385]} turn={-6}>
        <Sausage />
      </At>
      <Slice at={[210, 575]} shape={1} />
      <Slice at={[700, 595]} shape={3} />
      <Slice at={[450, 615]} shape={2} />
    </g>
  );
}
