import { CitrusSlice } from "../../toppings/fruit/citrus";
import { jarOf } from "../containers/jar";

export default jarOf("jam", "#cf6c14", <CitrusSlice fruit="orange" scale={0.3} />);
