import { HEIGHT, toSvg, WIDTH } from "./kit/svg";
import type { Picture } from "./picture";

export async function drawPicture(picture: Picture): Promise<string> {
  // TEMPORARY: until the kit lands.
  return toSvg(
    <rect width={WIDTH} height={HEIGHT} fill="#e6d9c6" data-picture={JSON.stringify(picture)} />,
  );
}
