// SVG parts for a canvas of 320 by 180. A thing that stands is drawn upwards from its foot at 0, 0.

export const WHITE = '#f8fafc';
export const SLATE = '#475569';
export const BLUE = '#2563eb';
export const SKY = '#bfdbfe';
export const RED = '#f87171';
export const YELLOW = '#fde68a';
export const GREEN = '#22c55e';
export const WOOD = '#a16207';

export const rect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const disc = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path, colour, width) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const group = (...parts) => parts.flat().join('');

export const at = (x, y, part, scale = 1) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${part}</g>`;

export const canvas = (...parts) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="1120" height="630" viewBox="0 0 320 180">${group(...parts)}</svg>`;
