import type { VNode } from "preact";
import { colourLayer } from "../../forms/layers";
import creme from "../../forms/mixtures/creme";
import { mix } from "../../kit/colour";
import { Table } from "../../kit/table";
import culDePoule from "../../places/cul-de-poule";
import { Whisking } from "../../scenes/mixing/fouetter";
import { COLOURS } from "../../vocabulary/colours";
import { type FrameProps, type Gesture, phase } from "../gesture";

const TURNS = 7;

function Frame({ time, palette }: FrameProps): VNode {
  const yolks = colourLayer("jaune d'œuf");
  const paleness = phase(time, 0.05, 0.7) - phase(time, 0.94, 1);
  const layers = [{ ...yolks, colour: mix(yolks.colour, COLOURS["jaune pâle"], paleness) }];
  return (
    <g>
      <Table palette={palette} />
      <Whisking
        subject={{ name: "crème", form: creme, layers }}
        place={{ name: "cul-de-poule", ...culDePoule }}
        palette={palette}
        angle={time * TURNS * 360}
      />
    </g>
  );
}

export default { seconds: 4, Frame } satisfies Gesture;
