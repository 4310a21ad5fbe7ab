import { dusted } from "../grains/dust";

export default dusted({ colour: "#fffefb", veil: 0.4, grain: 0.8 });
