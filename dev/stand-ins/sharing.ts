import type { PhotoPicker, PhotoResult, Sharing } from "@mitron/domain/services";
import { isSet } from "./conditions";

function chooseFile(): Promise<PhotoResult> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: "image/*",
    });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(
        file ? { status: "picked", uri: URL.createObjectURL(file) } : { status: "cancelled" },
      );
    };
    input.click();
  });
}

export const photoPicker: PhotoPicker = {
  pick: async () => (isSet("photosDenied") ? { status: "denied" } : chooseFile()),
  recover: async () => null,
  forget: async () => {},
};

export const sharing: Sharing = {
  async share({ text, photoUri }) {
    window.alert(
      `A phone opens its share sheet here${photoUri ? ", with the photo" : ""}:\n\n${text}`,
    );
    return "system";
  },
  copy: (text) => navigator.clipboard.writeText(text),
};
