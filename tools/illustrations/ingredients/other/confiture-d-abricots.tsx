import { ApricotHalf } from "../../toppings/fruit/stone-fruit";
import { jarOf } from "../containers/jar";

export default jarOf("jam", "#ec9224", <ApricotHalf at={[0, 19]} shape={0} scale={0.44} />);
