import { Raspberry } from "../../toppings/fruit/raspberry";
import { jarOf } from "../containers/jar";

export default jarOf("jam", "#a01e3a", <Raspberry at={[0, 19]} shape={0} scale={0.64} />);
