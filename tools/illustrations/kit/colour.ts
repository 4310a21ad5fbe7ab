import { clamp, lerp } from "./maths";

/** Every shadow is this brown, never black or grey. */
export const SHADOW = "#43261a";
export const LIGHT = "#fffaf0";

const BROWNING = ["#fbecc8", "#f3d08e", "#e0a353", "#bf6e2c", "#8e421a", "#56220b"];

type Channels = [red: number, green: number, blue: number];

export function channelsOf(colour: string): Channels {
  const value = Number.parseInt(colour.slice(1), 16);
  if (colour.length !== 7 || Number.isNaN(value)) throw new Error(`"${colour}" is not #rrggbb`);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

function colourOf(channels: Channels): string {
  const bytes = channels.map((channel) => Math.round(clamp(channel, 0, 255)));
  return `#${bytes.map((byte) => byte.toString(16).padStart(2, "0")).join("")}`;
}

export function mix(from: string, to: string, share: number): string {
  const [a, b] = [channelsOf(from), channelsOf(to)];
  return colourOf([lerp(a[0], b[0], share), lerp(a[1], b[1], share), lerp(a[2], b[2], share)]);
}

export function lighten(colour: string, amount: number): string {
  return mix(colour, LIGHT, amount);
}

/** Blue fades fastest, so that food in shade turns warmer and richer instead of greyer. */
export function darken(colour: string, amount: number): string {
  const [red, green, blue] = channelsOf(colour);
  const strongest = Math.max(red, green, blue, 1);
  const fade = (channel: number, speed: number): number =>
    channel * (1 - amount) ** speed * (channel / strongest) ** (amount * 1.6);
  return colourOf([fade(red, 0.55), fade(green, 0.85), fade(blue, 1.2)]);
}

/** Shade for what is not food: steel, enamel, cloth. */
export function dim(colour: string, amount: number): string {
  return mix(colour, "#24232b", amount);
}

/** From raw dough at 0, through golden at 0.4, to nearly burnt at 1. */
export function browning(share: number): string {
  const position = clamp(share, 0, 1) * (BROWNING.length - 1);
  const [from = SHADOW, to = from] = BROWNING.slice(Math.floor(position));
  return mix(from, to, position % 1);
}

/** From black at 0 to white at 1. */
export function brightness(colour: string): number {
  const [red, green, blue] = channelsOf(colour);
  return (0.3 * red + 0.59 * green + 0.11 * blue) / 255;
}
