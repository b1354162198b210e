import {
  badge,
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
  stitches,
  tint,
  wheel,
  zip,
  type Box,
} from './shapes';

const CLOTHES = ['#F3EDE2', '#8FB0CC', '#D9A066', '#FFFFFF', '#6F8F7B', '#C96F5D'];

export function trolleyHandle(middle: number, top: number, bottom: number): string {
  const tube = (x: number): string => panel([x - 5, top + 6, 10, bottom - top], 2, STEEL);
  return tube(middle - 46) + tube(middle + 46) + panel([middle - 58, top, 116, 20], 9, INK);
}

export function grip(middle: number, y: number): string {
  return line(`M${middle - 38} ${y}q4 -24 22 -24h32q18 0 22 24`, INK, 11);
}

function corners([x, y, width, height]: Box, fill: string): string {
  const cap = `<path d="M-1 52V32Q-1 -1 32 -1H52Q50 44 -1 52z" fill="${fill}"/>${disc(12, 34, 2.5, '#8A9099')}${disc(34, 12, 2.5, '#8A9099')}`;
  return repeat(4, (at) => {
    const [right, low] = [at % 2, Math.floor(at / 2)];
    return moved(
      `translate(${x + right * width} ${y + low * height}) scale(${1 - 2 * right} ${1 - 2 * low})`,
      cap,
    );
  });
}

export function softBody(box: Box, radius: number, depth: number, fill: string): string {
  return (
    sides(box, radius, depth, fill, INK) +
    panel(box, radius, fill, 'weave') +
    stitches(inset(box, 9), radius - 7)
  );
}

export function weekender(fill: string): string {
  const strap = (x: number): string =>
    panel([x, 220, 24, 240], 2, INK, 'weave') + stitches([x + 4, 232, 16, 26], 1);
  return [
    floorShadow(305, 462, 235),
    line('M228 205C228 80 392 80 392 205', tint(INK, 0.1), 15),
    softBody([68, 220, 410, 240], 58, 56, fill),
    zip(110, 262, 326),
    raised(strap(170), strap(352), line('M182 226C182 92 364 92 364 226', INK, 20)),
    raised(panel([236, 113, 74, 28], 12, '#A9683A')),
    labelWindow(223, 296, 1),
    badge(404, 384, 38),
  ].join('');
}

export function softUpright(fill: string): string {
  return [
    floorShadow(305, 540, 170),
    trolleyHandle(322, 48, 140),
    wheel(424, 500, 24),
    wheel(178, 520, 22) + wheel(366, 520, 22),
    softBody([138, 152, 266, 374], 34, 62, fill),
    grip(292, 142),
    raised(panel([164, 340, 214, 156], 16, tint(fill, 0.05), 'weave')),
    zip(180, 362, 182),
    corners([138, 152, 266, 374], INK),
    labelWindow(221, 186, 1),
    badge(324, 444, 36),
  ].join('');
}

export function trunk(fill: string): string {
  const strap = (x: number): string =>
    line(`M${x + 58} 196L${x} 222V468`, INK, 24, '') +
    raised(panel([x - 19, 292, 38, 42], 7, STEEL), rect([x - 11, 306, 22, 12], 3, RED));
  return [
    floorShadow(305, 468, 255),
    softBody([56, 218, 410, 250], 32, 78, fill),
    zip(72, 276, 380),
    corners([56, 218, 410, 250], '#4A3423'),
    strap(148) + strap(374),
    line('M486 318q16 24 36 -16', INK, 11),
    labelWindow(211, 308, 1),
    badge(244, 230, 34),
  ].join('');
}

export function golfBag(fill: string): string {
  const strap = (y: number): string =>
    line(`M222 ${y}H346l42 -18`, INK, 14, '') + panel([268, y - 11, 32, 22], 5, STEEL);
  return [
    floorShadow(305, 552, 115),
    wheel(376, 524, 19) + wheel(244, 538, 18) + wheel(328, 538, 18),
    softBody([222, 180, 124, 360], 26, 42, fill),
    raised(softBody([206, 76, 156, 160], 56, 40, tint(fill, -0.3))),
    repeat(3, (at) => line(`M228 ${170 + at * 18}h112`, tint(fill, -0.55), 2)),
    grip(300, 68),
    strap(276) + strap(452),
    labelWindow(240, 306, 0.88),
    panel([222, 494, 124, 46], 18, INK),
    badge(265, 108, 38),
  ].join('');
}

export function ribs([x, y, width, height]: Box, count: number, fill: string): string {
  return repeat(count, (at) => {
    const left = x + (width * (at + 0.5)) / count;
    return (
      line(`M${left} ${y}v${height}`, tint(fill, -0.2), 6) +
      line(`M${left + 4} ${y}v${height}`, tint(fill, 0.3), 2)
    );
  });
}

function latch(x: number, y: number): string {
  return moved(
    `translate(${x} ${y}) skewY(-23)`,
    raised(panel([0, 0, 24, 40], 4, STEEL)),
    disc(12, 20, 4, RED),
  );
}

export function hardShell(fill: string, width: number, height: number): string {
  const [x, y] = [272 - width / 2, 502 - height];
  const box: Box = [x, y, width, height];
  const caster = (left: number, top: number): string =>
    rect([left - 12, top - 36, 24, 30], 6, INK) + wheel(left, top, 19);
  return [
    floorShadow(305, 542, width / 2 + 45),
    trolleyHandle(318, y - 92, y),
    caster(x + width + 26, 503) + caster(x + 38, 525) + caster(x + width - 38, 525),
    sides(box, 34, 60, fill, STEEL),
    grip(290, y - 9),
    panel(box, 34, fill),
    ribs(inset(box, 22), Math.round(width / 26), fill),
    corners(box, '#DADDE2'),
    latch(x + width + 15, y + height * 0.2) + latch(x + width + 15, y + height * 0.66),
    raised(labelWindow(272 - 42, y + height - 168, 0.84, STEEL), badge(254, y + 44, 36)),
  ].join('');
}

export function skiCase(fill: string): string {
  const box: Box = [-52, -290, 104, 580];
  return moved(
    'translate(292 306) rotate(38)',
    raised(wheel(58, 258, 19), sides(box, 34, 30, fill, STEEL)),
    line('M76 -50q26 4 26 22v30q0 18 -26 22', INK, 10),
    panel(box, 34, fill),
    ribs(inset(box, 18), 3, fill),
    corners(box, '#DADDE2'),
    latch(54, -190) + latch(54, 150),
    raised(labelWindow(-36, -40, 0.72, STEEL), badge(-18, -212, 36)),
  );
}

function tray(box: Box, fill: string): string {
  return (
    raised(panel(box, 30, fill)) +
    rect(inset(box, 9), 23, INK) +
    panel(inset(box, 14), 19, '#4B5058', 'weave')
  );
}

/** Seen from above, open and packed. */
export function packed(fill: string, width: number, height: number): string {
  const top = 300 - height / 2;
  const lid: Box = [296 - width, top, width, height];
  const [x, y, inside, tall] = inset([304, top, width, height], 22);
  const rows = Math.round(tall / 105);
  const garment = (at: number): string => {
    const box: Box = [
      x + ((at % 2) * inside) / 2,
      y + (Math.floor(at / 2) * tall) / rows,
      inside / 2,
      tall / rows,
    ];
    const cloth = CLOTHES[at % CLOTHES.length] ?? INK;
    const [middle, neck] = [box[0] + inside / 4, box[1] + 5];
    const collar = line(
      `M${middle - 20} ${neck}l6 24l14 -11l14 11l6 -24l-20 13zM${middle} ${neck + 13}v${box[3] - 26}`,
      tint(cloth, -0.22),
      2,
    );
    return raised(panel(inset(box, 3), 11, cloth)) + collar;
  };
  return [
    rect([286, top + 50, 28, height - 100], 4, INK),
    tray(lid, fill) + tray([304, top, width, height], fill),
    panel(inset(lid, 24), 14, '#9AA1AB', 'mesh'),
    zip(lid[0] + 36, top + 52, width - 72) + zip(lid[0] + 36, 310, width - 72),
    badge(lid[0] + width / 2 - 17, top + height - 80, 34),
    repeat(rows * 2, garment),
    raised(
      line(
        `M${x - 4} ${y + 40}L${x + inside + 4} ${y + tall - 40}M${x + inside + 4} ${y + 40}L${x - 4} ${y + tall - 40}`,
        RED,
        11,
        '',
      ),
    ),
    raised(panel([x + inside / 2 - 20, 284, 40, 32], 8, INK)),
  ].join('');
}

function longTray(fill: string, width: number, length: number, load: string): string {
  const strap = (y: number): string =>
    raised(line(`M${12 - width / 2} ${y}h${width - 24}`, RED, 13, ''), panel([-13, y - 10, 26, 20], 5, INK));
  return moved(
    'translate(300 300) rotate(40)',
    tray([-width / 2, -length / 2, width, length], fill),
    load,
    strap(-95),
    strap(150),
  );
}

export function packedClubs(fill: string): string {
  const club = (at: number): string => {
    const [x, y] = [-44 + at * 20, -232 + Math.abs(at - 1) * 26];
    const head =
      at < 2 ? panel([x - 16, y - 14, 42, 28], 14, INK) : panel([x - 3, y - 8, 28, 16], 6, '#E6E9ED');
    return raised(line(`M${x} ${y}V-100`, STEEL, 4), head);
  };
  const standBag = raised(panel([-56, -126, 112, 366], 22, '#F3EDE2'), panel([-59, -132, 118, 22], 8, INK));
  const pocket = raised(panel([-40, -30, 80, 150], 14, '#27406B')) + zip(-30, -8, 60);
  return longTray(fill, 176, 550, repeat(5, club) + standBag + pocket);
}

export function packedSkis(fill: string): string {
  const ski = (at: number): string => {
    const x = -50 + at * 26;
    const paint = at < 2 ? '#F3EDE2' : '#3FA7B5';
    return (
      raised(
        panel([x, -276, 22, 552], 11, paint),
        panel([x + 3, -30, 16, 34], 5, INK),
        panel([x + 3, 56, 16, 42], 5, INK),
      ) + rect([x, -226, 22, 26], 0, at < 2 ? RED : INK)
    );
  };
  return longTray(fill, 140, 600, repeat(4, ski));
}
