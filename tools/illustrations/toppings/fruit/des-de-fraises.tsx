import { diced } from "../diced";

export default diced({ colour: "#f2705a", skin: "#cb1f26", scale: 0.9, spacing: 58, wet: true });
