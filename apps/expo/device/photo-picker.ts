import type { PhotoPicker, PhotoResult, PhotoSource } from "@mitron/domain/services";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { deleteIfPresent } from "./delete-if-present";
import { warn } from "./warn";

const MAX_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;
/** Where the two libraries write, under the cache. */
const CACHE_FOLDERS = ["ImagePicker", "ImageManipulator"];

export const photoPicker: PhotoPicker = { pick, recover, forget };

async function pick(source: PhotoSource): Promise<PhotoResult> {
  try {
    // An iPhone's camera rejects without prompting. The library needs no permission.
    if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: "denied" };
    }
    const launch =
      source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const photo = (await launch({ mediaTypes: "images" })).assets?.[0];
    return photo ? { status: "picked", uri: await reencode(photo.uri) } : { status: "cancelled" };
  } catch (error) {
    warn("pick a photo")(error);
    return { status: "failed" };
  }
}

async function recover(): Promise<string | null> {
  try {
    const result = await ImagePicker.getPendingResultAsync();
    const photo = result && "assets" in result ? result.assets?.[0] : undefined;
    return photo ? await reencode(photo.uri) : null;
  } catch (error) {
    warn("recover a photo")(error);
    return null;
  }
}

async function forget(): Promise<void> {
  for (const name of CACHE_FOLDERS) deleteIfPresent(new Directory(Paths.cache, name));
}

/** The picker's copy may be HEIC, and keeps the position where the photo was taken. */
async function reencode(uri: string): Promise<string> {
  const limits = { maxWidth: MAX_SIDE_PIXELS, maxHeight: MAX_SIDE_PIXELS };
  const image = await ImageManipulator.manipulate(uri, limits).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  return saved.uri;
}
