import { CINNAMON, CinnamonStick } from "./cinnamon";
import { groundSpice } from "./ground-spice";

export default groundSpice(
  CINNAMON,
  <g>
    <CinnamonStick at={[0, -6]} turn={-20} scale={0.68} />
    <CinnamonStick at={[2, 14]} turn={-10} scale={0.68} />
  </g>,
);
