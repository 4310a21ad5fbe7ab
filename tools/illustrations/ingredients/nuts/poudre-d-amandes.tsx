import { Almond } from "../../toppings/nuts/almond";
import { groundNuts } from "./ground-nuts";

export default groundNuts("#f0ddb0", ({ variant }) => <Almond at={[0, -10]} shape={variant} />);
