import { dusted } from "../grains/dust";

export default dusted({ colour: "#fffefb", veil: 0.5, grain: 0.8 });
