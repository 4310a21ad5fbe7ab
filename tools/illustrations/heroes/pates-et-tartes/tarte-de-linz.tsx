import type { VNode } from "preact";
import { FLUTED_TART } from "../../forms/tarts/tarte";
import { CinnamonStick } from "../../ingredients/spices/cinnamon";
import { At } from "../../kit/at";
import { browning, darken, LIGHT, SHADOW } from "../../kit/colour";
import { Volume } from "../../kit/light";
import { lerp, type Point, sample } from "../../kit/maths";
import { Mottle } from "../../kit/mottle";
import { turned } from "../../kit/outlines";
import { lit, topFill } from "../../kit/paint";
import { dot, patch, wobble } from "../../kit/paths";
import { CakeStand } from "../../kit/plate";
import { projectAll } from "../../kit/projection";
import { pathOf, round, scatterOn } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { LooseHazelnuts } from "../parts/loose-nuts";
import { fillingTop, WholeTart } from "./parts/filled-tart";

const HAZELNUT_CRUST = "#b8733a";
const JAM = "#96122c";
const JAM_RADIUS = fillingTop(FLUTED_TART).halfWidth;
const LATTICE_RADIUS = JAM_RADIUS + 12;
const STRIP_OFFSETS = [-250, -150, -50, 50, 150, 250];
const STRIP_WIDTH = 38;

function Strips({ direction }: { direction: number }): VNode {
  const edge = (offset: number): Point[] => {
    const reach = Math.sqrt(LATTICE_RADIUS ** 2 - offset ** 2);
    return projectAll(
      turned(
        wobble(
          sample(8, (share): Point => [lerp(-reach, reach, share), offset]),
          2,
          offset,
        ),
        direction,
      ),
    );
  };
  const strips = STRIP_OFFSETS.map((offset) =>
    patch(edge(offset - STRIP_WIDTH / 2), edge(offset + STRIP_WIDTH / 2).toReversed()),
  ).join("");
  return (
    <g>
      <path d={strips} transform="translate(3 9)" fill={SHADOW} fill-opacity={0.3} />
      <path d={strips} transform="translate(0 4)" fill={darken(HAZELNUT_CRUST, 0.28)} />
      <At at={[0, -3]}>
        <Texture of="crust">
          <Volume depth={4} lightOpacity={0.4}>
            <path d={strips} fill={topFill(lit(HAZELNUT_CRUST, 0.14))} />
            <Mottle d={strips} colour={browning(0.8)} size={90} opacity={0.55} />
          </Volume>
        </Texture>
      </At>
    </g>
  );
}

function Jam(): VNode {
  const pips = scatterOn(round(JAM_RADIUS), 420, "pips", 1.2).map(({ at }) => dot(at, 2.2, 1.3));
  const jam = pathOf(round(JAM_RADIUS));
  return (
    <g>
      <Mottle d={jam} colour="#cc2a42" size={40} />
      <path d={pips.join("")} fill="#f0a070" fill-opacity={0.7} />
      <Mottle d={jam} colour={LIGHT} size={22} cover={0.04} sharpness={16} opacity={0.75} />
    </g>
  );
}

export default function TarteDeLinz(): VNode {
  return (
    <g>
      <At at={[548, 392]} scale={1.12}>
        <CakeStand radius={378} />
        <WholeTart
          size={FLUTED_TART}
          crust={HAZELNUT_CRUST}
          filling={JAM}
          finish={<Jam />}
          cover={
            <g>
              <Strips direction={52} />
              <Strips direction={122} />
            </g>
          }
        />
      </At>
      <CinnamonStick at={[170, 650]} turn={-10} />
      <LooseHazelnuts at={[230, 690]} />
    </g>
  );
}
