:root {
  color-scheme: light dark;
  background: Canvas;
  --accent: #2563eb;
  --muted: #475569;
}
@media (prefers-color-scheme: dark) {
  :root {
    --accent: #60a5fa;
    --muted: #94a3b8;
  }
}
body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 1.25rem;
  font:
    1.125rem/1.6 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: bold;
  letter-spacing: 0.15em;
  text-transform: uppercase;
}
h1 {
  margin: 0.25rem 0 1rem;
  line-height: 1.2;
}
h2 {
  margin-bottom: 0;
  font-size: 1.25rem;
}
img {
  max-width: 100%;
  border-radius: 1.75rem;
}
a {
  color: var(--accent);
}
footer,
.detail {
  color: var(--muted);
}
.text {
  white-space: pre-line;
}
.button {
  display: inline-block;
  padding: 0.75rem 1.5rem;
  border-radius: 1rem;
  background: #2563eb;
  color: white;
  font-weight: bold;
  text-decoration: none;
}
