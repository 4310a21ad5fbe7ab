import { diced } from "../diced";

export default diced({ colour: "#f3df9e", scale: 1.05, spacing: 64, wet: true });
