import { BLUE, disc, group, line, rect, RED, shape, SKY, SLATE, WHITE, WOOD } from './shapes.js';

const arch = (x, y, width, height, fill) =>
  shape(`M${x} ${y}v${-height}a1 1 0 0 1 ${width} 0v${height}Z`, fill);

const clock = (x, y) => group(disc(x, y, 5, SKY), line(`M${x} ${y - 3}v3h2.5`, SLATE, 1));

export const church = group(
  rect(-14, -34, 72, 34, '#e2e8f0'),
  shape('M-14 -54H48L62 -34H-14Z', SLATE),
  [0, 18, 36].map((x) => arch(x, -10, 9, 11, '#60a5fa')),
  rect(-40, -74, 28, 74, WHITE),
  shape('M-43 -74L-26 -114L-9 -74Z', SLATE),
  arch(-30, -56, 8, 8, SLATE),
  clock(-26, -42),
  arch(-33, 0, 14, 16, BLUE),
);

export const townHall = group(
  line('M0 -80V-108', SLATE, 1.2),
  [BLUE, WHITE, RED].map((colour, stripe) => rect(1 + stripe * 7, -108, 7, 13, colour)),
  rect(-58, -58, 116, 58, WHITE),
  shape('M-63 -58L-50 -76H50L63 -58Z', SLATE),
  shape('M-20 -57V-68L0 -86L20 -68V-57Z', WHITE),
  clock(0, -68),
  [-49, -28, -5.5, 17, 38].map((x) => rect(x, -51, 11, 15, '#93c5fd', 1)),
  [-49, -28, 17, 38].map((x) => rect(x, -26, 11, 16, '#93c5fd', 1)),
  arch(-8, 0, 16, 20, BLUE),
  rect(-16, -2, 32, 4, '#cbd5e1'),
);

export const cottage = (windows) =>
  group(
    rect(12, -52, 6, 12, '#c2410c'),
    rect(-27, -27, 54, 27, '#fffbeb'),
    line('M-26 -27V-1M26 -27V-1M-8 -27V-1M8 -27V-1M-26 -8H-8M8 -8H26', WOOD, 1.5),
    shape('M-32 -26L-21 -46H21L32 -26Z', '#ea580c'),
    [-22, 12].map((x) => rect(x, -21, 10, 10, windows)),
    rect(-5, -19, 10, 19, BLUE),
  );

export const school = group(
  rect(-66, -40, 132, 40, '#fffbeb'),
  shape('M-72 -40L-58 -60H58L72 -40Z', RED),
  shape('M-18 0V-58L0 -76L18 -58V0Z', WHITE),
  line('M-21 -56L0 -77L21 -56', '#dc2626', 3),
  clock(0, -52),
  [-58, -38, 24, 44].map((x) => rect(x, -31, 14, 19, '#93c5fd', 1)),
  arch(-9, 0, 18, 20, BLUE),
);

export const bridge = group(
  shape(
    'M-160 12V-28Q0 -62 160 -28V12H112V4a28 28 0 0 0 -56 0V12H36V4a36 36 0 0 0 -72 0V12H-56V4a28 28 0 0 0 -56 0V12Z',
    WHITE,
  ),
  line('M-160 -28Q0 -62 160 -28', '#94a3b8', 4),
);
