import { Table } from "../../kit/table";
import type { Scene } from "../scene";
import { stage } from "../stage";
import { Burner } from "./burner";
import { Cooking, HOB_BOX } from "./cooking";

export default {
  usualPlaces: { mixture: "casserole" },
  draw: (props) => {
    const { art, top, footprint } = stage(props, HOB_BOX);
    return (
      <g>
        <Table palette={props.palette} linen={false} />
        <Burner under={footprint} />
        {art}
        <Cooking {...props} top={top} />
      </g>
    );
  },
} satisfies Scene;
