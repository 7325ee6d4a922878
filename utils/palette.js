// Every colour of the app. tailwind.config.js turns these into classes that follow the phone.

const filled = { primary: '#2563eb', alert: '#dc2626', outline: '#64748b', white: '#ffffff' };

const light = {
  ...filled,
  background: '#ffffff',
  card: '#f8fafc',
  border: '#e2e8f0',
  ink: '#0f172a',
  muted: '#475569',
  accent: '#2563eb',
  warning: '#c2410c',
  danger: '#b91c1c',
  success: '#15803d',
  violet: '#7c3aed',
  pink: '#be185d',
};

const dark = {
  ...filled,
  background: '#0a0a0a',
  card: '#111111',
  border: '#1e293b',
  ink: '#ffffff',
  muted: '#94a3b8',
  accent: '#60a5fa',
  warning: '#fb923c',
  danger: '#f87171',
  success: '#4ade80',
  violet: '#a78bfa',
  pink: '#f472b6',
};

module.exports = { light, dark };
