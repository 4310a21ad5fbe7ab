type TypedDuration = { hours: string; minutes: string; seconds: string };

const NUMBER_OR_BLANK = /^(\d*[.,]?\d+)?$/;

/** Blank fields count as zero, and 90 minutes or 1,5 hours are fine. Null if one is no number. */
export function typedSeconds({ hours, minutes, seconds }: TypedDuration): number | null {
  const fields = [hours, minutes, seconds].map((field) => field.trim());
  if (!fields.every((field) => NUMBER_OR_BLANK.test(field))) return null;
  return Math.round(
    fields.reduce((total, field) => total * 60 + Number(field.replace(",", ".")), 0),
  );
}
