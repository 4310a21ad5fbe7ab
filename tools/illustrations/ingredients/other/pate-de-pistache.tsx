import { Pistachio } from "../../toppings/nuts/pistachio";
import { jarOf } from "../containers/jar";

export default jarOf(
  "paste",
  "#8a9440",
  <g>
    <Pistachio at={[-9, -3]} turn={-55} scale={0.75} shape={0} />
    <Pistachio at={[12, 4]} turn={-30} scale={0.75} shape={1} />
  </g>,
);
