import "dayjs/locale/fr";
import dayjs from "dayjs";
import { bilingual } from "./bilingual";

export const timeMessages = bilingual({
  fr: {
    duration: (minutes: number) => formatDuration(minutes, "j"),
    day: (at: number) => dayjs(at).locale("fr").format("dddd D MMMM").replace(" 1 ", " 1er "),
    clock: (at: number) => dayjs(at).format(dayjs(at).minute() === 0 ? "H[ h]" : "H[ h ]mm"),
  },
  en: {
    duration: (minutes) => formatDuration(minutes, "d"),
    day: (at) => dayjs(at).format("dddd D MMMM"),
    clock: (at) => dayjs(at).format("H:mm"),
  },
});

/** "45 min", "2 h 05", and from two days "3 j 4 h". */
function formatDuration(totalMinutes: number, dayUnit: string): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  if (hours < 48)
    return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, "0")}`;

  const days = `${Math.floor(hours / 24)} ${dayUnit}`;
  return hours % 24 === 0 ? days : `${days} ${hours % 24} h`;
}
