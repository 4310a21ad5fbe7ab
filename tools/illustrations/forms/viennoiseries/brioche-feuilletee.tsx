import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { along, clamp, lerp, type Point, pointAt, sample, times } from "../../kit/maths";
import { blended } from "../../kit/outlines";
import { polygon, taper } from "../../kit/paths";
import { extruded, oval } from "../../kit/silhouettes";
import { type BakeProps, isRaw, shadeOf } from "./bake";
import { Coil } from "./coil";
import { Crust } from "./crust";
import { Lamination } from "./lamination";
import { onLoaf, TIN_HEIGHT } from "./loaf-tin";
import { tinLoafOf } from "./tin-loaf";

const TURNS = 2.7;

const RawScroll = stamp(({ bake }: BakeProps) => (
  <Coil
    spiral={{ radius: 104, height: TIN_HEIGHT, rise: 6, turns: 3 }}
    bake={bake}
    filling={darken(bake.dough, 0.25)}
  />
));

/** A spiral that has risen into a dome and leans to one side, centred on the origin. */
const RisenScroll = stamp(({ bake, lean }: BakeProps & { lean: number }) => {
  const rim = oval({ rx: 146, ry: 116, turn: lean });
  const eye = oval({ at: [lean * 1.5 - 8, -50], rx: 10, ry: 6, turn: lean });
  const onScroll = (turn: number, inwards: number): Point => {
    const ring = blended(rim, eye, clamp((turn + inwards) / TURNS, 0, 1));
    return along([...ring, pointAt(ring, 0)], (turn + 1) % 1);
  };
  const track = (inwards: number): Point[] =>
    sample(110, (share) => onScroll(lerp(-0.4, TURNS, share), inwards));
  return (
    <g>
      <Crust d={extruded(rim, [0, 18])} bake={bake} depth={12} paleFoot={0} />
      <Lamination
        from={rim}
        to={eye}
        leaves={15}
        bake={{ ...bake, heat: bake.heat * 1.2 }}
        gap={3.4}
      />
      <path d={taper(track(-0.02), 11, 3)} fill={shadeOf(bake)} fill-opacity={0.85} />
      <Crust
        d={polygon([...track(0), ...track(0.42).toReversed()])}
        bake={bake}
        depth={6}
        paleFoot={0}
      />
    </g>
  );
});

/** The four spirals of a laminated brioche, from the far end of its tin. */
export function Scrolls({ bake }: BakeProps): VNode {
  return (
    <g>
      {times(4, (index) => {
        const side = index % 2 ? -1 : 1;
        const place: Point = [245 - index * 163, side * 18];
        if (!isRaw(bake))
          return <RisenScroll at={onLoaf(place, TIN_HEIGHT + 58)} lean={side * 12} bake={bake} />;
        return <RawScroll at={onLoaf(place, 0)} bake={bake} />;
      })}
    </g>
  );
}

export default tinLoafOf(Scrolls);
