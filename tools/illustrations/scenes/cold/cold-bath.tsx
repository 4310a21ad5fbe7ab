import type { VNode } from "preact";
import { type Box, movedFigure } from "../../figure";
import { add, backToFront, polar, sin, times } from "../../kit/maths";
import { clip } from "../../kit/paint";
import { clipAbove, pointOn, round, type Surface } from "../../kit/surface";
import { WIDTH } from "../../kit/svg";
import { Table } from "../../kit/table";
import { bowlOf } from "../../places/bowl";
import { Cooking } from "../heat/cooking";
import { WATER } from "../plain-mixtures";
import type { SceneProps } from "../scene";
import { setOut, stage } from "../stage";
import { IceCube } from "./ice-cube";

const BASIN = bowlOf({ radius: 400, height: 190, inside: "#c6ccd1", outside: "#aab2b9" });
const BASIN_BOX: Box = { centre: [470, 480], width: 800, height: 520 };
const BOWL_SCALE = 0.84;
/** How far the bowl's foot is under the water. */
const SUNK = 90;
const WATERLINE_RADIUS = 256;
const CUBES = 20;

function Ice({ water, side }: { water: Surface; side: "near" | "far" }): VNode {
  const cubes = times(CUBES / 2, (index) => {
    const angle = (side === "near" ? 0 : 180) + (index * 360) / CUBES;
    const reach = 0.79 + 0.05 * sin(index * 140);
    return { at: add(pointOn(water, polar(reach, angle)), [0, 12]), turn: 30 * sin(angle * 7) };
  });
  return (
    <g>
      {backToFront(cubes).map((cube) => (
        <IceCube {...cube} scale={0.9} />
      ))}
    </g>
  );
}

/** The subject's bowl standing in a basin of cold water. */
export function ColdBath({ isIced, ...props }: SceneProps & { isIced: boolean }): VNode {
  const basin = stage(
    { ...props, subject: WATER, place: { name: "cul-de-poule", ...BASIN } },
    BASIN_BOX,
  );
  const water = basin.top;
  const bowl = movedFigure(setOut(props), add(water.at, [0, SUNK]), BOWL_SCALE);
  // A saucepan's handle reaches beyond the basin.
  const aboveTheWater = clip(`M0 0H${WIDTH}V${Math.round(water.at[1])}H0Z`);
  return (
    <g>
      <Table palette={props.palette} linen={false} />
      {basin.art}
      <g clip-path={clipAbove(basin.rim ?? water)}>
        {isIced && <Ice water={water} side="far" />}
        <g clip-path={clipAbove(round(WATERLINE_RADIUS, { at: water.at }))}>{bowl.art}</g>
        {isIced && <Ice water={water} side="near" />}
      </g>
      <g clip-path={aboveTheWater}>{bowl.art}</g>
      <Cooking {...props} top={bowl.top} />
    </g>
  );
}
