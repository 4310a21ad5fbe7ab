import { stamp } from "../../kit/at";
import { times } from "../../kit/maths";

/** 80 across. */
export const Snowflake = stamp(({ colour }: { colour: string }) => (
  <g fill="none" stroke={colour} stroke-width={5}>
    {times(6, (index) => (
      <path d="M0 0V-40M-10-33 0-23 10-33" transform={`rotate(${index * 60})`} />
    ))}
  </g>
));
