import type { VNode } from "preact";
import { Glass } from "../../forms/dishes/glass";
import { CreamStratum } from "../../forms/dishes/stratum";
import { Label } from "../../ingredients/containers/label";
import { FruitLeaf } from "../../ingredients/fruit/leaf";
import { CitrusHalf, WholeCitrus } from "../../ingredients/fruit/whole-citrus";
import { At } from "../../kit/at";
import { curve } from "../../kit/paths";
import { profileOf } from "../../kit/profile";
import { arc } from "../../kit/projection";
import { GlassRod } from "../../places/glassware";
import { CitrusSlice } from "../../toppings/fruit/citrus";
import { COLOURS } from "../../vocabulary/colours";
import { LoadedSpoon } from "../parts/loaded-spoon";
import { Billow, Quenelle } from "./parts/spooned";

const CURD = "#f8d648";
const SPOONED_CURD = "#ffe563";
const CURD_JAR = profileOf({ 0: 66, 6: 77, 24: 78, 90: 78, 104: 78, 112: 68, 130: 69 });
const LEVEL = 120;

function LemonCurdJar(): VNode {
  const thread = curve(arc(70, 0, 180, [0, -LEVEL]));
  return (
    <At scale={2.6}>
      <Glass
        profile={CURD_JAR}
        heaped={
          <Billow
            at={[0, -LEVEL - 4]}
            colour={SPOONED_CURD}
            radius={165}
            height={130}
            folds={4}
            scale={0.39}
          />
        }
      >
        <CreamStratum profile={CURD_JAR} from={8} to={LEVEL} colour={CURD} airy={false} />
      </Glass>
      <GlassRod d={thread} width={3.4} />
      <Label profile={CURD_JAR} from={28} to={76} ink={COLOURS.vert}>
        <CitrusSlice fruit="lemon" scale={0.23} />
      </Label>
    </At>
  );
}

export default function CremeAuCitron(): VNode {
  return (
    <g>
      <FruitLeaf at={[250, 385]} turn={-140} scale={1.7} />
      <WholeCitrus at={[270, 510]} fruit="lemon" scale={1.9} />
      <At at={[580, 585]}>
        <LemonCurdJar />
      </At>
      <CitrusHalf at={[260, 670]} fruit="lemon" scale={1.9} />
      <LoadedSpoon at={[815, 660]} turn={-48} scale={0.9}>
        <Quenelle at={[-2, 22]} colour={SPOONED_CURD} facing={-52} shine={0.8} scale={0.5} />
      </LoadedSpoon>
    </g>
  );
}
