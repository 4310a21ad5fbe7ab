import { StrawberryHalf } from "../../toppings/fruit/strawberry";
import { jarOf } from "../containers/jar";

export default jarOf(
  "jam",
  "#b82a28",
  <StrawberryHalf at={[0, -18]} turn={180} shape={0} scale={0.42} />,
);
