import { stamp } from "../../kit/at";
import { darken, dim } from "../../kit/colour";
import { cos, type Point, polar, sample, sin, times } from "../../kit/maths";
import { metalFill, wallFill } from "../../kit/paint";
import { line, polygon } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { TIN_LIP, TINPLATE } from "../../kit/tin-colours";

type Size = { radius: number; height: number };

const FLUTES = 44;
const FLUTE_DEPTH = 10;
const FLUTE_ANGLE = 360 / FLUTES;
/** How much narrower a fluted shell is at its foot. */
export const FLARE = 20;

function fluteAt(radius: number, flute: number): Point[] {
  return sample(6, (share) =>
    polar(radius - FLUTE_DEPTH * (1 - sin(share * 180)), (flute + share) * FLUTE_ANGLE),
  );
}

/** The scalloped top of a fluted shell, as path data. */
export function flutedRim(radius: number, height: number): string {
  return polygon(projectAll(times(FLUTES, (flute) => fluteAt(radius, flute)).flat(), height));
}

/** The flutes that face the viewer. `shade` runs from 0 in full light to 1. */
function nearFlutes({ radius, height }: Size): { lip: Point[]; face: string; shade: number }[] {
  return times(FLUTES / 2, (flute) => {
    const lip = projectAll(fluteAt(radius, flute), height);
    const foot = projectAll(fluteAt(radius - FLARE, flute));
    return {
      lip,
      face: polygon([...lip, ...foot.toReversed()]),
      shade: (1 - cos(flute * FLUTE_ANGLE - 130)) / 2,
    };
  });
}

export const FlutedWall = stamp(({ colour, ...size }: Size & { colour: string }) => (
  <g>
    {nearFlutes(size).map(({ face, shade }) => {
      const tone = darken(colour, shade * 0.3);
      return <path d={face} fill={wallFill(tone)} stroke={darken(tone, 0.16)} />;
    })}
  </g>
));

/** Only its near side, since the shell hides the rest. */
export const FlutedTin = stamp((size: Size) => {
  const flutes = nearFlutes(size);
  return (
    <g>
      {flutes.map(({ face, shade }) => (
        <path d={face} fill={metalFill(dim(TINPLATE, shade * 0.45))} stroke={dim(TINPLATE, 0.4)} />
      ))}
      <path
        d={flutes.map(({ lip }) => line(lip)).join("")}
        fill="none"
        stroke={TIN_LIP}
        stroke-width={3.5}
      />
    </g>
  );
});
