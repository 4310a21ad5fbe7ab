import { Table } from "../../kit/table";
import type { Scene } from "../scene";
import { stage } from "../stage";

export default {
  draw: (props) => (
    <g>
      <Table palette={props.palette} />
      {stage(props).art}
    </g>
  ),
} satisfies Scene;
