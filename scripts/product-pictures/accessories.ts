import { hardShell, weekender } from './bags';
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
  words,
  zip,
  type Box,
} from './shapes';

function sleeve(frame: string): string {
  return raised(
    panel([-75, 0, 150, 240], 16, frame),
    labelWindow(-70, 50, 1.4, frame),
    disc(0, 26, 12, STEEL) + disc(0, 26, 6, INK),
    line('M0 24C-52 -40 -34 -104 0 -104S52 -40 0 24', '#8A9099', 4),
    panel([-13, -110, 26, 12], 4, STEEL),
  );
}

export function sleeves(): string {
  const frames = ['#27406B', '#E0A526', INK, RED];
  return repeat(4, (at) =>
    moved(`translate(${222 + at * 52} 226) rotate(${27 - at * 18})`, sleeve(frames[at] ?? INK)),
  );
}

export function sleeveOnBag(): string {
  return (
    moved('translate(-150 -10) scale(1.6)', weekender('#27406B')) +
    moved('translate(410 305) rotate(-8) scale(.95)', sleeve(RED))
  );
}

export function scale(): string {
  return raised(
    line('M300 250v70', STEEL, 12),
    line('M300 330C226 420 246 500 300 500S374 420 300 330', RED, 26),
    line('M270 312h60l-12 34h-36z', STEEL, 9),
    panel([100, 130, 400, 124], 62, INK),
    panel([118, 142, 364, 100], 50, STEEL),
    panel([214, 158, 172, 68], 10, '#CFE8DC'),
    words(228, 209, 48, INK, '40.0') + words(350, 209, 22, INK, 'lb'),
    disc(432, 192, 20, RED) + line('M432 181v10M424 185a11 11 0 1 0 16 0', '#fff', 2.5),
    badge(150, 173, 38),
  );
}

export function scaleInUse(): string {
  return (
    moved('translate(135 -22) scale(.55)', scale()) +
    moved('translate(82 146) scale(.8)', weekender('#27406B'))
  );
}

const CUBES = ['#27406B', '#3F7F86', '#D9A066'];

function cubeTop(box: Box, fill: string): string {
  const [x, y, width, height] = box;
  return (
    panel(box, 24, fill, 'weave') +
    stitches(inset(box, 8), 18) +
    panel([x + 22, y + 44, width - 44, height - 66], 12, '#E8E4DA', 'mesh') +
    zip(x + 24, y + 25, width - 48) +
    badge(x + width - 62, y + height - 62, 30)
  );
}

export function cubesStacked(): string {
  const cube = (at: number): string => {
    const box: Box = [80 + at * 48, 372 - at * 104, 370 - at * 84, 98];
    const fill = CUBES[at] ?? INK;
    const front =
      panel(box, 26, fill, 'weave') +
      stitches(inset(box, 8), 20) +
      zip(box[0] + 22, box[1] + 28, box[2] - 44);
    return raised(
      sides(box, 26, 72 - at * 10, fill, fill),
      front,
      badge(box[0] + box[2] - 58, box[1] + 48, 30),
    );
  };
  return floorShadow(305, 470, 225) + repeat(3, cube);
}

export function cubesLaidOut(): string {
  const boxes: Box[] = [
    [70, 120, 250, 360],
    [336, 120, 194, 200],
    [336, 336, 194, 144],
  ];
  return boxes.map((box, at) => raised(cubeTop(box, CUBES[at] ?? INK))).join('');
}

function buckle(x: number, y: number, size: number): string {
  return moved(
    `translate(${x} ${y}) scale(${size})`,
    raised(panel([-50, -42, 100, 84], 14, STEEL)),
    rect([-40, -30, 9, 60], 4, INK),
    badge(-16, -22, 44),
  );
}

export function strapCoiled(): string {
  const turn = (at: number): string => disc(230, 270, 140 - at * 13, at % 2 ? '#A81E1E' : RED);
  const tail: Box = [230, 346, 260, 64];
  return (
    raised(panel(tail, 4, RED, 'weave'), rect([230, 373, 260, 10], 0, '#fff'), stitches(inset(tail, 6), 2)) +
    raised(repeat(8, turn), disc(230, 270, 36, INK), rect([90, 130, 280, 280], 140, 'url(#light)')) +
    buckle(474, 378, 1)
  );
}

export function strapOnBag(): string {
  const path = 'M140 300H404l53 -22';
  return (
    hardShell('#3A3F47', 264, 356) +
    raised(line(path, RED, 38, ''), line(path, '#fff', 6, '')) +
    buckle(272, 300, 0.62)
  );
}
