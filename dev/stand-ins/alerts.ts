import type { Alarm, Alerts, TimerSound } from "@mitron/domain/services";
import { Asset } from "expo-asset";
import { isSet } from "./conditions";

const SOUNDS: Record<TimerSound, number> = {
  bell: require("../../apps/expo/assets/sounds/bell.wav"),
  chime: require("../../apps/expo/assets/sounds/chime.wav"),
  cuckoo: require("../../apps/expo/assets/sounds/cuckoo.wav"),
};

const isAllowed = async (): Promise<boolean> => !isSet("notificationsDenied");

/** Delivers nothing: the console shows what a phone would hold. */
export const alerts: Alerts = {
  isAllowed,
  requestPermission: isAllowed,
  isExact: async () => true,
  requestExact: async () => {},
  replacePending: async (kind, pending) => console.debug(`Pending ${kind} alerts`, pending),
  dismissDelivered: async () => {},
  onTap: () => () => {},
};

const player = new Audio();

function play(sound: TimerSound, loop: boolean): void {
  Object.assign(player, { src: Asset.fromModule(SOUNDS[sound]).uri, loop });
  player.play().catch(console.debug);
}

export const alarm: Alarm = {
  ring: (sound) => play(sound, true),
  preview: (sound) => play(sound, false),
  stop: () => player.pause(),
};
