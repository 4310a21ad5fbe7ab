import { COLOURS } from "../../vocabulary/colours";
import { dusted } from "../grains/dust";

export default dusted({ colour: COLOURS.cacao, veil: 0.45, grain: 0.9 });
