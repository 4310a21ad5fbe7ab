const GREEN = "#4d7652";
const CREAM = "#fbf4e2";
const CRUST = "#ecc27c";
const WHITE = "#ffffff";

/** Each file of `apps/expo/assets/brand`, by name. */
export const PICTURES: Record<string, { pixels: number; svg: string }> = {
  icon: {
    pixels: 1024,
    svg: canvas(
      `<rect x="-512" y="-512" width="1024" height="1024" fill="${GREEN}"/>${toque(1.08)}`,
    ),
  },
  // Android's masks are only sure to keep a central circle, 61% of the width.
  "adaptive-icon": { pixels: 1024, svg: canvas(toque(0.68)) },
  "monochrome-icon": { pixels: 1024, svg: canvas(toque(0.68, WHITE, WHITE)) },
  "notification-icon": { pixels: 96, svg: canvas(toque(1.45, WHITE, WHITE)) },
  splash: { pixels: 1024, svg: canvas(`<circle r="512" fill="${GREEN}"/>${toque(1)}`) },
};

function canvas(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${content}</svg>`;
}

/** The pleats are cut out rather than painted, since Android keeps only an icon's outline. */
function toque(scale: number, crown: string = CREAM, band: string = CRUST): string {
  return `
    <mask id="crown" maskUnits="userSpaceOnUse" x="-400" y="-400" width="800" height="800">
      <g fill="white">
        <circle cx="-172" cy="-84" r="134"/>
        <circle cx="0" cy="-140" r="160"/>
        <circle cx="172" cy="-84" r="134"/>
        <path d="M-200 -20H200L180 162Q178 178 162 176Q0 158 -162 176Q-178 178 -180 162Z"/>
      </g>
      <path d="M-82 108Q-84 52 -102 4M0 102V-26M82 108Q84 52 102 4"
        fill="none" stroke="black" stroke-width="24" stroke-linecap="round"/>
    </mask>
    <g transform="scale(${scale}) translate(6 6) rotate(-7)">
      <rect x="-400" y="-400" width="800" height="800" fill="${crown}" mask="url(#crown)"/>
      <path d="M-156 222Q0 204 156 222V268Q0 250 -156 268Z"
        fill="${band}" stroke="${band}" stroke-width="44" stroke-linejoin="round"/>
    </g>`;
}
