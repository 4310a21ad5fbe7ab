export type PhotoSource = "camera" | "library";

export type PhotoResult =
  /** A JPEG in the cache, re-encoded so that it carries no position. */
  { status: "picked"; uri: string } | { status: "cancelled" | "denied" | "failed" };

export interface PhotoPicker {
  pick(source: PhotoSource): Promise<PhotoResult>;
  /** The photo that was being picked when Android ended the app, if any. */
  recover(): Promise<string | null>;
  /** Deletes the copies that picking left in the cache. */
  forget(): Promise<void>;
}

export interface Sharing {
  /** Opens the system sheet. Resolves to the app it reports, or to "system" or "dismissed". */
  share(content: { text: string; photoUri: string | null }): Promise<string>;
  copy(text: string): Promise<void>;
}
