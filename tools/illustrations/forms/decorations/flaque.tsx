import type { VNode } from "preact";
import { Flat } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { lit } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { narrowerHalf, pointOn, raised, round } from "../../kit/surface";
import type { SolidForm } from "../form";
import { splitBody } from "../layers";
import { LoosePieces } from "./loose-pieces";
import { Nibs } from "./nibs";
import { PUDDLE_DEPTH, Puddle } from "./puddle";

const LARGEST_RADIUS = 350;
/** A plate only ever gets a spoonful. */
const SPOONFUL_RADIUS = 190;

function Ripples({ radius, colour }: { radius: number; colour: string }): VNode {
  const rings = [0.22, 0.42, 0.64]
    .map((reach, ring) => taper(arc(radius * reach, ring * 50 - 40, ring * 30 + 170), 6))
    .join("");
  return (
    <g fill-opacity={0.5}>
      <path d={rings} transform="translate(1 5)" fill={darken(colour, 0.16)} />
      <path d={rings} fill={lit(colour, 0.5)} />
    </g>
  );
}

export default {
  kind: "solid",
  usualPlace: "marbre",
  draw: ({ layers, place, room }) => {
    const [{ name, colour, progress }, ...others] = splitBody(layers, "chocolat noir");
    const reach =
      place === "assiette" ? SPOONFUL_RADIUS : Math.min(LARGEST_RADIUS, narrowerHalf(room));
    const radius = reach * Math.sqrt(progress);
    const top = round(radius * 0.84, { at: [0, -PUDDLE_DEPTH] });
    const isNougatine = others[0]?.name === "amandes hachées";
    const nuts = others.map((layer) => ({ ...layer, progress: 1 }));
    const art = (
      <Puddle radius={radius} colour={colour} isClear={name === "eau"}>
        <Ripples radius={radius} colour={colour} />
        {isNougatine ? (
          <Flat>
            <Nibs radius={radius} caramel={colour} />
          </Flat>
        ) : (
          <LoosePieces layers={nuts} surface={raised(top, -18)} crowding={1} />
        )}
        {others.length > 0 && <Disc radius={radius} fill={colour} fill-opacity={0.28} />}
      </Puddle>
    );
    return {
      art,
      footprint: round(reach),
      height: PUDDLE_DEPTH,
      top,
      workPoint: pointOn(top, [0.1, 0]),
    };
  },
} satisfies SolidForm;
