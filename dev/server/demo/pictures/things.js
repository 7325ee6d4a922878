import {
  BLUE,
  disc,
  GREEN,
  group,
  line,
  rect,
  RED,
  shape,
  SLATE,
  WHITE,
  WOOD,
  YELLOW,
} from './shapes.js';

const ORANGE = '#fb923c';
const INK = '#1e293b';
const FESTIVE = [RED, '#facc15', BLUE, WHITE, '#a78bfa'];

export const tree = group(
  rect(-2.5, -20, 5, 20, WOOD),
  disc(-10, -27, 12, '#16a34a'),
  disc(10, -27, 12, GREEN),
  disc(0, -38, 14, GREEN),
);

export const appleTree = group(
  tree,
  [-14, -2, 13].map((x) => disc(x, -26 + (x % 3), 2.2, '#ef4444')),
  [-6, 6].map((x) => disc(x, -39 + x / 2, 2.2, '#ef4444')),
);

export const stall = (awning, produce) =>
  group(
    line('M-28 -2V-46M28 -2V-46', WOOD, 2.5),
    [-20, -12, -4].map((x) => disc(x, -22, 4.5, produce)),
    [8, 14, 20].map((x) => disc(x, -22, 4.5, '#16a34a')),
    rect(-31, -21, 62, 21, '#d97706', 2),
    [-35, -25, -15, -5, 5, 15, 25].map((x, stripe) =>
      shape(`M${x * 0.8} -62h8L${x + 10} -46a5 5 0 0 1 -10 0Z`, stripe % 2 ? WHITE : awning),
    ),
  );

export const bunting = group(
  line('M0 0H320', SLATE, 0.7),
  Array.from({ length: 16 }, (_, flag) =>
    shape(`M${3 + flag * 20} 0h14l-7 14Z`, FESTIVE[flag % 5]),
  ),
);

export const cone = group(
  shape('M-9 0L-2 -26H2L9 0Z', ORANGE),
  shape('M-6.3 -10L-4.6 -16H4.6L6.3 -10Z', WHITE),
  rect(-12, -2, 24, 3, '#ea580c', 1),
);

export const barrier = group(
  line('M-32 0V-40M32 0V-40', '#e2e8f0', 4),
  [-32, 32].map((x) => disc(x, -47, 5, '#facc15')),
  rect(-44, -41, 88, 17, WHITE, 2),
  [-40, -19, 2, 23].map((x) => shape(`M${x} -24l8 -17h10l-8 17Z`, '#ef4444')),
);

export const pothole = group(
  shape('M-34 0l12 -8l20 2l14 -4l22 8l-8 9l-24 3l-24 -3Z', '#94a3b8'),
  shape('M-27 0l8 -5l17 2l14 -3l15 5l-5 6l-20 2l-21 -2Z', INK),
);

export const bin = (colour) =>
  group(
    shape('M-17 -46H17L14 -3H-14Z', SLATE),
    rect(-20, -53, 40, 9, colour, 3),
    disc(0, -27, 7, colour),
    [-13, 13].map((x) => disc(x, -3, 4.5, INK)),
  );

export const lamp = (glass) =>
  group(
    line('M0 0V-66', INK, 3),
    shape('M-8 -80H8L5 -65H-5Z', glass),
    shape('M-11 -80L0 -89L11 -80Z', INK),
  );

export const litLamp = group(
  disc(0, -73, 28, '#fde68a22'),
  disc(0, -73, 17, '#fde68a44'),
  lamp(YELLOW),
);

export const bicycle = group(
  [-24, 24].map((x) => line(`M${x} 0a15 15 0 1 1 0.1 0`, INK, 2.5)),
  line('M-24 -15H-3L16 -38H-11ZM-3 -15L-13 -44M24 -15L13 -47', '#ef4444', 2.8),
  line('M-18 -45H-8M13 -47H5', INK, 3),
  rect(18, -46, 14, 10, '#d97706', 2),
);

export const bookcase = group(
  rect(-4, -24, 8, 24, WOOD),
  shape('M-38 -22V-84L0 -102L38 -84V-22Z', WHITE),
  line('M-43 -82L0 -103L43 -82', BLUE, 5),
  [-55, -27].map((shelf, row) =>
    group(
      rect(-32, shelf - 24, 64, 24, INK),
      [20, 16, 19, 21, 15, 20, 17].map((height, book) =>
        rect(-30 + book * 8.7, shelf - height, 7.5, height, FESTIVE[(book + row * 2) % 5], 1),
      ),
    ),
  ),
);

export const bench = line('M-18 0V-22M18 0V-22M-22 -9H22M-21 -16H21M-21 -22H21', WOOD, 3.5);
