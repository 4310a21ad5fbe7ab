/** Every colour of the interface, by role. Tailwind gets its classes from this table. */
export const colours = {
  page: "#f6f7f6",
  wash: "#e3e7e3",
  card: "#ffffff",
  outline: "#c5cdc5",
  tint: "#e9f3ea",

  ink: "#2e3e30",
  body: "#354a38",
  quiet: "#3f5d43",
  brand: "#4d7652",

  easy: "#15803d",
  medium: "#a16207",
  danger: "#b91c1c",
  "danger-tint": "#fef2f2",
  warning: "#92400e",
  "warning-tint": "#fffbeb",
  star: "#eab308",
} as const;

export type Colour = keyof typeof colours;
