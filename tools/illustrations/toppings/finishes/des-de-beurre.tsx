import { diced } from "../diced";

export default diced({ colour: "#f8e49a", scale: 1.4, spacing: 135 });
