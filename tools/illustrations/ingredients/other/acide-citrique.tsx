import { CitrusSlice } from "../../toppings/fruit/citrus";
import { COLOURS } from "../../vocabulary/colours";
import { additiveOf } from "./additive";

export default additiveOf(COLOURS.blanc, COLOURS.vert, <CitrusSlice fruit="lemon" scale={0.3} />);
