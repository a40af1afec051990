/** Outlines on a 24 × 24 grid. The widget library draws SVG text, not React components. */
const ICON_SHAPES = {
  syringe:
    '<path transform="rotate(45 12 12)" d="M9 0h6M12 0v5M6.5 5h11M8.5 5v12l2 2h3l2-2V5M12 19v6M8.5 10h3M8.5 14h3"/>',
  pill: '<g transform="rotate(45 12 12)"><rect x="7" y="1" width="10" height="22" rx="5"/><path d="M7 12h10"/></g>',
  clock: '<circle cx="12" cy="12" r="9.5"/><path d="M12 7v5.5l3.5 2"/>',
  drop: '<path d="M12 2.5Q5 10 5 14.5a7 7 0 0 0 14 0Q19 10 12 2.5z"/>',
  lock: '<rect x="4" y="10.5" width="16" height="11" rx="2.5"/><path d="M7.5 10.5V7a4.5 4.5 0 0 1 9 0v3.5"/>',
};

export type IconName = keyof typeof ICON_SHAPES;

const RING_RADIUS = 45;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function wrapSvg(gridSize: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${gridSize} ${gridSize}"><g fill="none" stroke-linecap="round" stroke-linejoin="round">${content}</g></svg>`;
}

export function drawIcon(name: IconName, color: string): string {
  return wrapSvg(24, `<g stroke="${color}" stroke-width="2">${ICON_SHAPES[name]}</g>`);
}

/** `progress`, from 0 to 1, fills the ring clockwise from the top. */
export function drawRing(progress: number, color: string, trackColor: string): string {
  const circle = `cx="50" cy="50" r="${RING_RADIUS}" stroke-width="9"`;
  const track = `<circle ${circle} stroke="${trackColor}"/>`;
  const arc = `<circle ${circle} stroke="${color}" stroke-dasharray="${progress * RING_LENGTH} ${RING_LENGTH}" transform="rotate(-90 50 50)"/>`;
  return wrapSvg(100, progress > 0 ? track + arc : track);
}
