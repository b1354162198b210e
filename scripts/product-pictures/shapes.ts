// Shapes for a 600 × 600 picture, as SVG text. Light falls from the upper left.
import { MARK } from '../../apps/mobile/src/kit/brand';
import { color } from '../../apps/mobile/src/kit/tokens';

export const RED = color.red;
export const INK = '#1B1D21';
export const STEEL = '#C4C9D0';

export type Box = readonly [x: number, y: number, width: number, height: number];

/** Towards white for an amount above 0, towards black below. */
export function tint(hex: string, amount: number): string {
  const channels = [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
  const mixed = channels.map((value) => Math.round(value + (amount > 0 ? 255 - value : value) * amount));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

export function repeat(count: number, draw: (at: number) => string): string {
  return Array.from({ length: count }, (_, at) => draw(at)).join('');
}

export function moved(transform: string, ...parts: string[]): string {
  return `<g transform="${transform}">${parts.join('')}</g>`;
}

/** Casts a soft shadow on whatever lies under it. */
export function raised(...parts: string[]): string {
  return `<g filter="url(#lift)">${parts.join('')}</g>`;
}

export function inset([x, y, width, height]: Box, by: number): Box {
  return [x + by, y + by, width - 2 * by, height - 2 * by];
}

export function rect([x, y, width, height]: Box, radius: number, fill: string, more = ''): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" ${more}/>`;
}

export function disc(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function line(path: string, stroke: string, width: number, more = 'stroke-linecap="round"'): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linejoin="round" ${more}/>`;
}

export function words(x: number, y: number, size: number, fill: string, text: string): string {
  return `<text x="${x}" y="${y}" font-family="sans-serif" font-weight="700" font-size="${size}" fill="${fill}">${text}</text>`;
}

/** A lit surface. */
export function panel(box: Box, radius: number, fill: string, texture?: 'weave' | 'mesh'): string {
  const grain = texture ? rect(box, radius, `url(#${texture})`) : '';
  return rect(box, radius, fill) + grain + rect(box, radius, 'url(#light)');
}

export function stitches(box: Box, radius: number): string {
  return rect(
    box,
    radius,
    'none',
    'stroke="#fff" stroke-opacity=".3" stroke-width="1.2" stroke-dasharray="5 4"',
  );
}

/** The top and right side behind a front face, with a seam round them. */
export function sides(box: Box, radius: number, depth: number, fill: string, seam: string): string {
  return repeat(depth, (at) => {
    const back = depth - at;
    const onSeam = Math.abs(back - depth * 0.45) < 3;
    const slice = rect(box, radius, onSeam ? seam : tint(fill, -0.16 - (0.3 * back) / depth));
    return moved(`translate(${back} ${-back * 0.42})`, slice);
  });
}

export function floorShadow(x: number, y: number, halfWidth: number): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${halfWidth}" ry="15" opacity=".3" filter="url(#blur)"/>`;
}

export function zip(x: number, y: number, length: number): string {
  const path = `M${x} ${y}h${length}`;
  return (
    line(path, INK, 6) +
    line(path, '#8A9099', 2.5, 'stroke-dasharray="1.5 1.5"') +
    raised(rect([x + 14, y - 4, 14, 8], 3, STEEL), rect([x + 17, y + 2, 8, 24], 4, RED))
  );
}

export function wheel(x: number, y: number, radius: number): string {
  return disc(x, y, radius, INK) + disc(x, y, radius * 0.58, STEEL) + disc(x, y, radius * 0.25, RED);
}

export function badge(x: number, y: number, side: number): string {
  return moved(
    `translate(${x} ${y}) scale(${side / 64})`,
    panel([0, 0, 64, 64], 14, RED),
    line(MARK.outline, '#fff', 3),
    `<path d="${MARK.solid}" fill="#fff" fill-rule="evenodd"/>`,
  );
}

/** A shipping label in its window, 100 × 130 at scale 1. */
export function labelWindow(x: number, y: number, scale: number, frame = INK): string {
  return moved(
    `translate(${x} ${y}) scale(${scale})`,
    rect([0, 0, 100, 130], 9, frame),
    rect([7, 7, 86, 116], 4, '#fff'),
    repeat(3, (at) => rect([14, 16 + at * 8, 42 - at * 9, 3.5], 1, '#7C8491')),
    rect([66, 14, 21, 21], 2, INK),
    words(70, 31, 17, '#fff', 'G'),
    line('M14 44h73M14 70h73', INK, 1.2),
    words(14, 63, 14, INK, 'FL 331'),
    repeat(17, (at) => rect([14 + at * 4.35, 78, 1 + ((at * at) % 5) * 0.6, 36], 0, INK)),
    '<path d="M7 7h52L7 86z" fill="#9CC3E6" opacity=".16"/>',
  );
}

export function picture(drawing: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="0 0 600 600"><defs>
    <linearGradient id="light" x2="1" y2=".8"><stop stop-color="#fff" stop-opacity=".22"/>
      <stop offset=".45" stop-color="#fff" stop-opacity="0"/><stop offset=".5" stop-opacity="0"/>
      <stop offset="1" stop-opacity=".2"/></linearGradient>
    <pattern id="weave" width="4" height="4" patternUnits="userSpaceOnUse"><path d="M0 0h2v2H0zM2 2h2v2H2z" opacity=".08"/></pattern>
    <pattern id="mesh" width="7" height="7" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
      <circle cx="3.5" cy="3.5" r="2.2" opacity=".3"/></pattern>
    <filter id="blur" y="-200%" height="500%"><feGaussianBlur stdDeviation="11"/></filter>
    <filter id="lift" filterUnits="userSpaceOnUse" x="-600" y="-600" width="1800" height="1800">
      <feDropShadow dx="2" dy="4" stdDeviation="4" flood-opacity=".3"/></filter>
  </defs>${rect([0, 0, 600, 600], 0, color.fill)}${drawing}</svg>`;
}
