import { Hazelnut } from "../../toppings/nuts/hazelnut";
import { groundNuts } from "./ground-nuts";

export default groundNuts("#cba674", ({ variant }) => <Hazelnut shape={variant} />);
