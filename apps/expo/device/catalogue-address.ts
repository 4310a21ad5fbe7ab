import Constants from "expo-constants";

const DEVELOPMENT_PORT = 4310;

/** Null in a build with no server, which works from its bundle. */
export function catalogueAddress(): string | null {
  const configured = process.env.EXPO_PUBLIC_CATALOGUE_URL?.trim();
  if (configured) return configured;

  // On a phone, localhost is the phone. Only a development build is told Metro's host.
  const metro = Constants.expoConfig?.hostUri;
  return metro ? `http://${new URL(`http://${metro}`).hostname}:${DEVELOPMENT_PORT}` : null;
}
