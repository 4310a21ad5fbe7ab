import { colours } from "./colours";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => Number.parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [light, dark] = [luminance(first), luminance(second)].sort((a, b) => b - a);
  return (light + 0.05) / (dark + 0.05);
}

test.each([
  ["ink", "wash"],
  ["body", "wash"],
  ["quiet", "wash"],
  ["brand", "card"],
  ["brand", "tint"],
  ["easy", "card"],
  ["medium", "card"],
  ["danger", "wash"],
  ["warning", "warning-tint"],
  ["card", "brand"],
  ["card", "danger"],
])("%s text on %s has a contrast of 4.5 or more", (text, ground) => {
  expect(contrast(colours[text], colours[ground])).toBeGreaterThanOrEqual(4.5);
});
