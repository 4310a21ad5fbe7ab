import type { VNode } from "preact";
import { Arrow } from "../../../kit/arrow";
import { At } from "../../../kit/at";
import { Tray } from "../../../kit/boards";
import { LIGHT } from "../../../kit/colour";
import { Disc } from "../../../kit/cylinder";
import { Hand } from "../../../kit/hand";
import { Shadow } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { add, pointAt } from "../../../kit/maths";
import { circle } from "../../../kit/outlines";
import { ballFill, clip } from "../../../kit/paint";
import { blob, curve, patch, wobble } from "../../../kit/paths";
import { arc, onEllipse } from "../../../kit/projection";
import type { Surface } from "../../../kit/surface";
import { pathOf, pointOn } from "../../../kit/surface";
import type { DrawnPlace, Support } from "../../../places/place";
import plaque from "../../../places/plaque";
import { LINING } from "../../../places/trough";
import { MetalWall } from "../../../utensils/cutter";
import { pastryBrush } from "../../../utensils/pastry-brush";
import { GRAPHITE, PENCIL } from "../../../utensils/pencil";
import type { Scene, SceneProps } from "../../scene";
import { Bench, byUtensil, onBench, showing, uses, WORKTOP } from "../bench";
import { BothHands, Working } from "../hands";
import { drawEmptyTin, Greased } from "./empty-tin";
import { LiftedSheet } from "./lifted-sheet";
import type { TinShape } from "./tin-shapes";
import { RING_SHAPES, TIN_SHAPES } from "./tin-shapes";

const BARE_TRAY: Support = {
  ...plaque,
  Under: () => (
    <Tray
      halfWidth={plaque.footprint.halfWidth}
      halfDepth={plaque.footprint.halfDepth}
      lined={false}
    />
  ),
};
const PAPER = { colour: LINING, opacity: 1 };
const PLASTIC = { colour: "#eef4f6", opacity: 0.5 };
const SHEETS = {
  "feuille-guitare": PLASTIC,
  "film-alimentaire": PLASTIC,
  "tapis-de-cuisson": { colour: "#d9a878", opacity: 1 },
};

/** A brush, or else fingers with a knob of the fat or a cloth. */
function Greasing({ props, on }: { props: SceneProps; on: Point }): VNode {
  const [fat] = props.ingredients;
  const isBrushed = uses(props, "pinceau") || fat?.falls === "liquid";
  return (
    <g>
      {isBrushed ? (
        <Working tool={pastryBrush(fat?.colour)} on={on} slant={-42} />
      ) : (
        <Hand pose="hold" at={add(on, [0, -22])} scale={0.9}>
          <Shadow at={[0, 34]} rx={54} ry={18} opacity={0.3} />
          <path
            d={blob(wobble(circle(48, 9), 7))}
            transform="translate(0 6)scale(1.1 0.8)"
            fill={ballFill(fat?.colour ?? LIGHT)}
          />
        </Hand>
      )}
      <Arrow along={arc(170, 110, 235, on)} />
    </g>
  );
}

function Acetate({ rim }: { rim: Surface }): VNode {
  const edge = (lift: number): Point[] => arc(rim.halfWidth - 8, 165, 345, add(rim.at, [0, -lift]));
  return (
    <g>
      <path d={patch(edge(30), edge(-70).toReversed())} fill="#ffffff" fill-opacity={0.42} />
      <path
        d={curve(arc(rim.halfWidth - 8, 30, 345, add(rim.at, [0, -30])))}
        fill="none"
        stroke="#ffffff"
        stroke-width={3}
      />
      <path
        d={curve(arc(rim.halfWidth - 8, 30, 170, add(rim.at, [0, -15])))}
        fill="none"
        stroke="#ffffff"
        stroke-opacity={0.35}
        stroke-width={26}
        stroke-linecap="butt"
      />
      <Hand
        pose="pinch"
        at={onEllipse(rim.halfWidth - 8, 345, add(rim.at, [0, -14]))}
        turn={10}
        scale={0.9}
      />
    </g>
  );
}

function LiningTin({ props, shape }: { props: SceneProps; shape: TinShape }): VNode {
  const [fat, dust] = props.ingredients;
  const isRing = props.place.name !== "moule";
  const floor = isRing || uses(props, "papier-cuisson") ? LINING : undefined;
  const place: DrawnPlace = isRing ? { name: "plaque", ...plaque } : WORKTOP;
  const { art, top, workPoint } = onBench(
    showing(
      { ...props, place },
      drawEmptyTin(shape, { fat: fat?.colour, dust: dust?.colour, floor }),
    ),
  );
  if (uses(props, "ruban-d-acetate"))
    return (
      <g>
        {art}
        <Acetate rim={top} />
      </g>
    );
  return (
    <g>
      {art}
      {floor && !fat ? (
        <BothHands
          pose="pinch"
          left={pointOn(top, [-0.84, 0.1])}
          right={pointOn(top, [0.84, -0.1])}
        />
      ) : (
        <Greasing props={props} on={workPoint} />
      )}
    </g>
  );
}

function Tracing(props: SceneProps): VNode {
  const { art, top } = onBench(props);
  const isSmall = uses(props, "emporte-piece");
  const centres: Point[] = isSmall
    ? [
        [-0.6, -0.5],
        [0, -0.5],
        [0.6, -0.5],
        [-0.6, 0.4],
        [0, 0.4],
      ]
    : [
        [-0.5, 0],
        [0.48, 0],
      ];
  const radius = top.halfWidth * (isSmall ? 0.22 : 0.45);
  const guide = pointOn(top, pointAt(centres, centres.length));
  return (
    <g>
      {art}
      {centres.map((centre) => (
        <Disc
          at={pointOn(top, centre)}
          radius={radius}
          stroke={GRAPHITE}
          stroke-opacity={0.75}
          stroke-width={3}
        />
      ))}
      <At at={guide}>
        <MetalWall outline={circle(radius - 8)} height={48} />
      </At>
      <Working tool={PENCIL} on={onEllipse(radius, 55, guide)} slant={-42} />
    </g>
  );
}

function LiningFlat(props: SceneProps): VNode {
  const [fat, dust] = props.ingredients;
  const { art, top, rim, workPoint } = onBench(
    props.place.name === "plaque" ? { ...props, place: { name: "plaque", ...BARE_TRAY } } : props,
  );
  if (!fat)
    return (
      <g>
        {art}
        <LiftedSheet over={rim ?? top} laid={0.56} {...(byUtensil(props, SHEETS) ?? PAPER)} />
      </g>
    );
  return (
    <g>
      {art}
      <g clip-path={clip(pathOf(rim ?? top))}>
        <Greased surface={rim ?? top} fat={fat.colour} dust={dust?.colour} />
      </g>
      <Greasing props={props} on={workPoint} />
    </g>
  );
}

function Gesture(props: SceneProps): VNode {
  const { name } = props.place;
  if (name === "moule")
    return (
      <LiningTin
        props={props}
        shape={byUtensil<TinShape>(props, TIN_SHAPES) ?? TIN_SHAPES["moule-a-manque"]}
      />
    );
  if (name === "cercle" || name === "cadre")
    return (
      <LiningTin
        props={props}
        shape={
          byUtensil<TinShape>(props, RING_SHAPES) ??
          RING_SHAPES[name === "cadre" ? "cadre-a-patisserie" : "cercle-a-tarte"]
        }
      />
    );
  return uses(props, "cercle-a-entremets", "emporte-piece") ? (
    <Tracing {...props} />
  ) : (
    <LiningFlat {...props} />
  );
}

export default {
  usualPlaces: { none: "moule" },
  draw: (props) => (
    <Bench {...props}>
      <Gesture {...props} />
    </Bench>
  ),
} satisfies Scene;
