import type { VNode } from "preact";
import { movedFigure } from "../../figure";
import { Bubbles } from "../../forms/mixtures/bubbles";
import { lighten } from "../../kit/colour";
import { add, type Point } from "../../kit/maths";
import { clipAbove, pointOn, round } from "../../kit/surface";
import { Table } from "../../kit/table";
import { SKIMMER } from "../../utensils/stirrers";
import { Wielding } from "../../utensils/tool";
import { COLOURS } from "../../vocabulary/colours";
import { panOf } from "../plain-mixtures";
import { StepProbe, StepTimer } from "../readings";
import type { Scene, SceneProps, Setting } from "../scene";
import { stage } from "../stage";
import { Burner } from "./burner";
import { HOB_BOX } from "./cooking";

const FLOATING: Point[] = [
  [-0.06, -0.66],
  [-0.56, -0.3],
  [0, -0.06],
];
const PIECE_RADIUS = 88;
const FROTH = lighten(COLOURS.huile, 0.4);

function Piece({
  subject,
  at,
  variant,
}: Pick<Setting, "subject"> & { at: Point; variant: number }): VNode | null {
  const piece = subject?.form.kind === "solid" && subject.form.drawPiece?.(subject.layers, variant);
  return piece ? movedFigure(piece, at, PIECE_RADIUS / piece.footprint.halfWidth).art : null;
}

function draw(props: SceneProps): VNode {
  const { palette, place, subject } = props;
  const { art, top, rim, footprint } = stage({ ...panOf("huile", palette), place }, HOB_BOX);
  const lifted = add(pointOn(top, [0.54, -0.42]), [0, -36]);
  return (
    <g>
      <Table palette={palette} linen={false} />
      <Burner under={footprint} />
      {art}
      <StepProbe {...props} top={{ ...top, at: pointOn(top, [-0.94, -0.3]) }} />
      <g clip-path={clipAbove(rim ?? top)}>
        {FLOATING.map((spot) => pointOn(top, spot)).map((at, index) => (
          <g>
            <Bubbles
              surface={round(PIECE_RADIUS * 1.4, { at, hole: 0.7 })}
              colour={FROTH}
              count={80}
              largest={13}
            />
            <Piece subject={subject} at={at} variant={index} />
          </g>
        ))}
      </g>
      <Wielding tool={SKIMMER} on={lifted} slant={-24} />
      <Piece subject={subject} at={lifted} variant={FLOATING.length} />
      <StepTimer {...props} />
    </g>
  );
}

export default { usualPlaces: { solid: "faitout" }, draw } satisfies Scene;
