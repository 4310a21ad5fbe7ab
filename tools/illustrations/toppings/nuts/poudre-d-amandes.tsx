import { dusted } from "../grains/dust";

export default dusted({ colour: "#f6e8c6", shade: "#b8935a", veil: 0.3, grain: 1.9 });
