import { at, canvas, disc, group, rect, shape, SKY, SLATE, WHITE, YELLOW } from './shapes.js';

const FAR_HILL = 'M0 112Q60 78 135 104T320 92V180H0Z';
const NEAR_HILL = 'M0 138Q90 112 180 130T320 122V180H0Z';

const cloud = group(
  rect(-20, -9, 42, 9, WHITE, 4.5),
  disc(-5, -10, 8, WHITE),
  disc(7, -9, 6, WHITE),
);

export const byDay = (...parts) =>
  canvas(
    rect(0, 0, 320, 180, SKY),
    disc(270, 38, 15, YELLOW),
    at(48, 44, cloud),
    at(222, 34, cloud, 0.6),
    shape(FAR_HILL, '#bbf7d0'),
    shape(NEAR_HILL, '#86efac'),
    ...parts,
  );

export const byNight = (...parts) =>
  canvas(
    rect(0, 0, 320, 180, '#1e3a8a'),
    disc(268, 38, 14, YELLOW),
    disc(275, 33, 12, '#1e3a8a'),
    [20, 58, 96, 128, 204, 232, 302].map((x) => disc(x, 16 + ((x * 7) % 45), 1.1, WHITE)),
    shape(FAR_HILL, '#155e75'),
    shape(NEAR_HILL, '#0f766e'),
    ...parts,
  );

export const street = group(
  rect(0, 140, 320, 40, SLATE),
  rect(0, 138, 320, 5, '#cbd5e1'),
  [8, 62, 116, 170, 224, 278].map((x) => rect(x, 162, 30, 2.5, WHITE, 1)),
);

export const square = rect(0, 140, 320, 40, '#fef3c7');

export const river = shape('M0 132Q80 122 160 128T320 126V180H0Z', '#60a5fa');
