const ICON_SHAPES = {
  check: '<circle cx="12" cy="12" r="10"/><path d="m8 12 3 3 5-6"/>',
  hourglass: '<path d="M5 2h14M5 22h14M7 2v5l10 10v5M17 2v5L7 17v5"/>',
  plus: '<path d="M5 12h14M12 5v14"/>',
};

export function buildIconSvg(icon: keyof typeof ICON_SHAPES, color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="${color}"
    stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${ICON_SHAPES[icon]}</svg>`;
}
