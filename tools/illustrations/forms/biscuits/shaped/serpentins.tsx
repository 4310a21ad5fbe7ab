import type { VNode } from "preact";
import type { Figure } from "../../../figure";
import { stamp } from "../../../kit/at";
import { darken } from "../../../kit/colour";
import { Gloss } from "../../../kit/light";
import { lastPoint, lerp, type Point, polar, sample, sin } from "../../../kit/maths";
import { resized } from "../../../kit/outlines";
import { clip, lit } from "../../../kit/paint";
import { curve, edgesOf } from "../../../kit/paths";
import { rectangular } from "../../../kit/surface";
import { Texture } from "../../../kit/texture";
import { COLOURS } from "../../../vocabulary/colours";
import { batchOf } from "../../batch";
import { levelFigure } from "../../figures";
import { type DrawnLayer, splitBody } from "../../layers";
import { lieOf } from "../cut/cut-biscuit";
import { matterOf, skewOf } from "../cut/cut-piece";
import { faceOf, type Lie, onFace, Underneath } from "../cut/cutout";
import { Room } from "./room";

const WIDTH = 44;
const CURL = sample(14, (share): Point => {
  const [x, y] = polar(lerp(50, 38, share ** 2), lerp(190, 440, share));
  return [x + 51, y * 1.12];
});
const SPINE = [...resized(CURL, -1).toReversed(), ...CURL];
/** Pairs of ridges from the flanks to the back: how far apart they run, and how high. */
const RIDGES = [
  { apart: 40, height: 12 },
  { apart: 24, height: 22 },
  { apart: 0, height: 27 },
];
const DIPPED_END: Point[] = [
  [-36, -190],
  [-190, -190],
  [-190, 150],
  [-30, 150],
];

function ridgesOf(lie: Lie): Point[][] {
  return RIDGES.flatMap(({ apart, height }) =>
    edgesOf(SPINE, (share) => apart * Math.min(1, 0.3 + 5 * sin(share * 180)))
      .slice(apart === 0 ? 1 : 0)
      .map((ridge) => ridge.map((point) => onFace({ ...lie, thickness: height }, point))),
  );
}

function spineOf(lie: Lie): string {
  return curve(SPINE.map((point) => onFace({ ...lie, thickness: 12 }, point)));
}

function Ridged({ lie, colour, crest }: { lie: Lie; colour: string; crest: string }): VNode {
  return (
    <g fill="none">
      <path d={spineOf(lie)} stroke={darken(colour, 0.2)} stroke-width={WIDTH} />
      {ridgesOf(lie)
        .map(curve)
        .map((d) => (
          <g>
            <path
              d={d}
              transform="translate(1 2)"
              stroke={darken(colour, 0.3)}
              stroke-opacity={0.7}
              stroke-width={12}
            />
            <path d={d} stroke={colour} stroke-width={10} />
            <path
              d={d}
              transform="translate(-1.4 -2)"
              stroke={lit(colour, 0.4)}
              stroke-width={4.5}
            />
            <path d={d} stroke={crest} stroke-opacity={0.7} stroke-width={2.6} />
          </g>
        ))}
    </g>
  );
}

type Props = Partial<Lie> & { colour: string; raw?: boolean; dipped: boolean };

/** An S from a star nozzle. Its ridges brown, and one end may be dipped in chocolate. */
export const Spritz = stamp(({ colour, raw, dipped, ...rest }: Props) => {
  const lie = lieOf(rest);
  const chocolate = COLOURS["chocolat noir"];
  return (
    <g>
      <Underneath d={spineOf(lie)} width={WIDTH - 12} />
      <Texture of={raw ? "dough" : "crust"}>
        <Room />
        <Ridged lie={lie} colour={colour} crest={raw ? colour : darken(colour, 0.2)} />
      </Texture>
      {dipped && (
        <g clip-path={clip(faceOf(lie, [DIPPED_END]))}>
          <path d={spineOf(lie)} fill="none" stroke={chocolate} stroke-width={WIDTH + 3} />
          <Ridged lie={lie} colour={chocolate} crest={COLOURS.cacao} />
          {ridgesOf(lie)
            .slice(-3)
            .map((ridge) => (
              <Gloss along={ridge.slice(3, 8)} width={1.8} opacity={0.65} />
            ))}
        </g>
      )}
    </g>
  );
});

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body, ...above] = splitBody(layers, "blond");
  const lie = lieOf({ facing: skewOf(variant), tilt: 0.62 });
  const art = (
    <Spritz
      {...lie}
      colour={body.colour}
      raw={matterOf(body) === "raw"}
      dipped={above.length > 0}
    />
  );
  return {
    ...levelFigure(art, rectangular(116, 84), 34),
    workPoint: onFace(lie, lastPoint(SPINE)),
  };
}

export default batchOf({ drawPiece, columns: 3, rows: 2 });
