// The traveller's own luggage, for the bag tiles. None of it carries our badge.
import { grip, ribs, softBody, trolleyHandle } from './bags';
import {
  disc,
  floorShadow,
  INK,
  inset,
  labelWindow,
  line,
  moved,
  panel,
  raised,
  rect,
  RED,
  repeat,
  sides,
  STEEL,
  tint,
  wheel,
  zip,
  type Box,
} from './shapes';

const FLOOR = 548;
const CARDBOARD = '#CFA06A';
const TAPE = '#EBD3A8';
const CREAM = '#F3EDE2';

function rollingCase(box: Box, handleHeight: number, body: string): string {
  const [x, y, width] = box;
  const caster = (left: number, top: number): string =>
    rect([left - 12, top - 36, 24, 30], 6, INK) + wheel(left, top, 19);
  const tag = moved(
    `translate(${x + width / 2 + 44} ${y - 22}) rotate(-14)`,
    line('M0 0v44', CREAM, 5),
    raised(panel([-21, 38, 42, 68], 8, RED)),
    disc(0, 50, 4, INK),
  );
  return [
    floorShadow(305, FLOOR, width / 2 + 45),
    trolleyHandle(x + width / 2 + 46, y - handleHeight, y),
    caster(x + width + 22, FLOOR - 39) + caster(x + 38, FLOOR - 17) + caster(x + width - 38, FLOOR - 17),
    body,
    grip(x + width / 2 + 18, y - 9),
    tag,
  ].join('');
}

const standing = (width: number, height: number): Box => [
  272 - width / 2,
  FLOOR - 40 - height,
  width,
  height,
];

export function hardCase(fill: string, width: number, height: number, handleHeight: number): string {
  const box = standing(width, height);
  const body =
    sides(box, 36, width / 4.4, fill, INK) +
    panel(box, 36, fill) +
    ribs(inset(box, 26), Math.round(width / 40), fill);
  return rollingCase(box, handleHeight, body);
}

export function softCase(fill: string, width: number, height: number): string {
  const box = standing(width, height);
  const [x, y] = box;
  const pocket = (top: number, tall: number): string =>
    raised(panel([x + 24, top, width - 48, tall], 16, tint(fill, 0.06), 'weave')) +
    zip(x + 40, top + 22, width - 80);
  const body = softBody(box, 32, 58, fill) + pocket(y + 36, 92) + pocket(y + 146, height - 174);
  return rollingCase(box, 104, body);
}

export function golfClubs(fill: string): string {
  const club = (at: number): string => {
    const head = at < 2 ? panel([-38, -20, 52, 36], 18, at ? RED : INK) : panel([-4, -12, 40, 22], 8, STEEL);
    const reach = 176 - Math.abs(at - 1) * 22;
    return moved(
      `translate(${264 + at * 17} 230) rotate(${at * 9 - 14}) translate(0 ${-reach})`,
      raised(line(`M0 0V${reach}`, '#8A9099', 7), head),
    );
  };
  return [
    floorShadow(305, FLOOR, 125),
    repeat(5, club),
    line('M356 246C452 270 440 420 360 456', INK, 17),
    raised(softBody([188, 372, 76, 150], 26, 8, tint(fill, -0.25))),
    softBody([232, 206, 122, 340], 22, 20, fill),
    raised(panel([224, 190, 156, 34], 14, INK)),
    panel([232, 252, 122, 26], 0, CREAM),
    raised(panel([250, 318, 88, 160], 18, CREAM, 'weave')),
    zip(262, 342, 64),
    panel([228, 512, 146, 36], 14, INK),
  ].join('');
}

export function skis(fill: string): string {
  const pole = (turn: number): string =>
    moved(
      `translate(300 316) rotate(${turn})`,
      raised(line('M0 -200V250', '#8A9099', 7), line('M0 -214v56', INK, 16), line('M-17 214h34', INK, 8)),
    );
  const ski = (turn: number): string =>
    moved(
      `translate(300 300) rotate(${turn})`,
      raised(panel([-23, -272, 46, 544], 23, fill)),
      `<path d="M-23 -180l46 -26v30l-46 26zM-23 206l46 -26v18l-46 26z" fill="${CREAM}"/>`,
      raised(panel([-15, -34, 30, 44], 9, INK), panel([-15, 74, 30, 56], 9, INK)),
      rect([-8, 86, 16, 20], 4, RED),
    );
  return floorShadow(300, FLOOR + 8, 170) + pole(-38) + pole(38) + ski(-17) + ski(17);
}

export function snowboard(fill: string): string {
  const outline = 'M-76 -212a76 76 0 0 1 152 0Q52 0 76 212a76 76 0 0 1 -152 0Q-52 0 -76 -212z';
  const binding = (y: number, turn: number): string =>
    moved(
      `translate(0 ${y}) rotate(${turn})`,
      raised(panel([-58, -27, 116, 54], 24, INK)),
      disc(0, 0, 15, STEEL),
      raised(line('M-30 -30v60M34 -30v60', CREAM, 12)),
    );
  const board = moved(
    'translate(300 296) rotate(30)',
    raised(`<path d="${outline}" fill="${fill}" stroke="${INK}" stroke-width="5"/>`),
    `<path d="M-68 -160l44 -72l26 40l18 -24l48 56z" fill="${CREAM}"/>`,
    line('M-44 196l44 26l44 -26M-44 222l44 26l44 -26', CREAM, 9),
    `<path d="${outline}" fill="url(#light)"/>`,
    binding(-80, -12) + binding(90, 8),
  );
  return floorShadow(250, FLOOR + 12, 140) + board;
}

export function carton(width: number, height: number, depth: number): string {
  const rise = depth * 0.62;
  const [x, y] = [300 - (width + depth) / 2, 318 - (height - rise) / 2];
  const face = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;
  const tape = x + width / 2 - 22;
  const scale = height / 250;
  const arrow = (left: number): string =>
    line(`M${left} ${y + height - 26}v-36m-10 12l10 -12l10 12`, tint(CARDBOARD, -0.55), 5);
  return [
    floorShadow(305, y + height, (width + depth) / 2 + 10),
    face(`M${x} ${y}l${depth} ${-rise}h${width}l${-depth} ${rise}z`, tint(CARDBOARD, 0.25)),
    face(`M${x + width} ${y}l${depth} ${-rise}v${height}l${-depth} ${rise}z`, tint(CARDBOARD, -0.26)),
    panel([x, y, width, height], 2, CARDBOARD),
    face(`M${tape} ${y + height * 0.26}V${y}l${depth} ${-rise}h44l${-depth} ${rise}v${height * 0.26}z`, TAPE),
    line(`M${tape + 22} ${y}l${depth} ${-rise}`, tint(CARDBOARD, -0.15), 2),
    arrow(x + 32) + arrow(x + 60),
    raised(labelWindow(x + width - 100 * scale - 18, y + height - 130 * scale - 18, scale, '#fff')),
  ].join('');
}
