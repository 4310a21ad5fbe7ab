import type { Figure } from "../../figure";
import { circle } from "../../kit/outlines";
import { clipAbove, round } from "../../kit/surface";
import { NON_STICK } from "../../kit/tin-colours";
import type { SolidForm } from "../form";
import type { DrawnLayer } from "../layers";
import { moulded, TinHollow } from "./moulded";

const RADIUS = 108;
const OPENING = round(RADIUS);

/** What one hollow holds. The origin is the middle of its opening. */
type DrawContents = (layers: readonly DrawnLayer[], variant: number) => Figure;

/** A form whose "moule" is a muffin tin. */
export function bakedInMuffinTin(turnedOut: SolidForm, drawContents: DrawContents): SolidForm {
  function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
    const contents = drawContents(layers, variant);
    const art = <g clip-path={clipAbove(OPENING)}>{contents.art}</g>;
    return { ...contents, art, footprint: OPENING };
  }
  return moulded(turnedOut, {
    filled: { drawPiece, columns: 3, rows: 2 },
    empty: <TinHollow outline={circle(RADIUS)} metal={NON_STICK} />,
    plate: NON_STICK,
  });
}
