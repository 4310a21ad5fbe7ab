import { dusted } from "./dust";

export default dusted({ colour: "#f0cf78", shade: "#b98c3c", veil: 0.24, grain: 1.5 });
