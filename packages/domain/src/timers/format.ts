/** "04:50", or "1:30:00" from one hour. */
export function formatCountdown(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  const clock = [minutes, seconds].map((part) => String(part).padStart(2, "0")).join(":");
  return hours > 0 ? `${hours}:${clock}` : clock;
}

/** "4:50", for how long ago a timer ended. */
export function formatElapsed(totalSeconds: number): string {
  return formatCountdown(totalSeconds).replace(/^0/, "");
}

/** French for a speech engine: "une heure et 30 minutes". */
export function spokenDuration(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  const parts = Object.entries({ heure: hours, minute: minutes, seconde: seconds })
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => `${FEMININE_NUMBERS[count] ?? count} ${unit}${count > 1 ? "s" : ""}`);
  const last = parts.pop() ?? "0 seconde";
  return parts.length > 0 ? `${parts.join(", ")} et ${last}` : last;
}

// A speech engine may read "21 minutes" as "vingt et un minutes".
const FEMININE_NUMBERS: Record<number, string> = {
  1: "une",
  21: "vingt et une",
  31: "trente et une",
  41: "quarante et une",
  51: "cinquante et une",
};

function splitDuration(total: number): { hours: number; minutes: number; seconds: number } {
  const whole = Math.ceil(total);
  return {
    hours: Math.floor(whole / 3600),
    minutes: Math.floor(whole / 60) % 60,
    seconds: whole % 60,
  };
}
