import type { Services } from "@mitron/domain/services";

/** The downloaded file, else the stream, else null. */
export function mediaUri({ mediaFiles, catalogueApi }: Services, key: string): string | null {
  return mediaFiles.uriOf(key) ?? catalogueApi?.mediaUrl(key) ?? null;
}

/** Thumbnails, covers and posters are in the app, except those that an update brought. */
export function thumbnailSource(services: Services, key: string): number | string | null {
  return services.bundle.images[key]?.() ?? mediaUri(services, key);
}
