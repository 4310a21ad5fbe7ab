import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { Disc } from "../../kit/cylinder";
import { Shadow, Volume } from "../../kit/light";
import { add, backToFront, heading, lerp, type Point, polar, sin, times } from "../../kit/maths";
import { bezier, shifted } from "../../kit/outlines";
import { clip } from "../../kit/paint";
import { project } from "../../kit/projection";
import { extruded, oval, strand } from "../../kit/silhouettes";
import { round } from "../../kit/surface";
import { Raisin } from "../../toppings/fruit/dried-fruit";
import { Almond } from "../../toppings/nuts/almond";
import type { FormProps, SolidForm } from "../form";
import { isApplied } from "../layers";
import { type BakeProps, bakeOf, shadeOf } from "./bake";
import { Crust } from "./crust";
import { garnished } from "./garnished";
import { IcingSugar } from "./icing-sugar";
import { drawKouglofMould } from "./kouglof-mould";

const RADIUS = 290;
const HEIGHT = 330;
const RIB_COUNT = 14;
/** Up the side, over the crown and down into the chimney, twisting on the way. */
const RIB_PROFILE = [
  { radius: 232, height: 66, twist: 24 },
  { radius: 240, height: 190, twist: 16 },
  { radius: 222, height: 372, twist: -4 },
  { radius: 104, height: 286, twist: -6 },
];
const CROWN = 0.72;
/** Earthenware browns a crust less than the open oven does. */
const MOULD_SHELTER = 0.78;

const RIBS = backToFront(
  times(RIB_COUNT, (rib) => {
    const angle = (rib * 360) / RIB_COUNT;
    const controls = RIB_PROFILE.map(({ radius, height, twist }) =>
      project(polar(radius, angle + twist), height),
    );
    return {
      at: polar(RADIUS, angle + 10),
      controls,
      d: strand(controls, (share) => lerp(54, 26, share ** 2)),
    };
  }),
);

function almondOn(controls: Point[]): { at: Point; turn: number } {
  const at = add(bezier(controls, CROWN), [0, -14]);
  return { at, turn: heading(at, [0, -HEIGHT]) };
}

type Props = BakeProps & { almonds: boolean; dusted?: boolean };

/** Turned out, standing on the origin: 600 wide, and 420 high at the back. */
export const Kouglof = stamp(({ bake, almonds, dusted = false }: Props) => (
  <g>
    <Shadow rx={RADIUS} opacity={0.5} />
    <Crust
      d={extruded(
        oval({ rx: RADIUS, ry: RADIUS / 2 }),
        [0, -50],
        (share) => 0.97 + 0.06 * sin(share * 180),
      )}
      bake={{ ...bake, heat: bake.heat * 0.88 }}
      depth={20}
      paleFoot={0.4}
    />
    <Disc at={[0, -270]} radius={150} fill={shadeOf({ ...bake, heat: 1 })} />
    {RIBS.map(({ controls, d }, rib) => (
      <g>
        <Volume depth={11} shade={shadeOf(bake)} shadeOpacity={0.8} lightOpacity={0.25}>
          <Crust
            d={d}
            bake={{ ...bake, heat: bake.heat * MOULD_SHELTER, shine: bake.shine / 3 }}
            depth={17}
            paleFoot={0.7}
          />
        </Volume>
        {rib % 3 !== 1 && (
          <Raisin
            at={bezier(controls, 0.06 + (rib % 4) * 0.1)}
            shape={rib % 4}
            turn={rib * 50}
            scale={0.7}
          />
        )}
        {dusted && (
          <g clip-path={clip(d)}>
            <IcingSugar softness={13}>
              <path
                d={strand(shifted(controls, [-4, -20]), (share) => 62 * Math.max(0, share - 0.26))}
                fill-opacity={0.8}
              />
            </IcingSugar>
          </g>
        )}
        {almonds && (
          <Almond {...almondOn(controls)} shape={rib % 3} scale={0.86} blanched={!dusted} />
        )}
      </g>
    ))}
  </g>
));

function draw({ layers, place }: FormProps): Figure {
  if (place === "moule") return drawKouglofMould(layers);
  const art = <Kouglof bake={bakeOf(layers)} almonds={isApplied(layers, "amandes")} />;
  const top = round(200, { at: [0, -HEIGHT], hole: 0.4 });
  const figure = garnished(
    { art, footprint: round(RADIUS + 10), height: HEIGHT, top, shows: ["amandes"] },
    layers,
  );
  return { ...figure, workPoint: [120, -270] };
}

export default { kind: "solid", usualPlace: "grille", tins: ["moule"], draw } satisfies SolidForm;
