/* The values are those of apps/mobile/src/theme. The icons are Lucide's (ISC license). */
:root {
  --background: #eef1f5;
  --surface: #ffffff;
  --surface-variant: #e2e7ee;
  --text: #242b36;
  --text-muted: #4f5a6b;
  --primary: #1f6763;
  --on-primary: #ffffff;
  --primary-container: #cdeae6;
  --on-primary-container: #124743;
  --blue-fill: #d8e6f8;
  --blue-icon: #28507f;
  --green-fill: #dcebd0;
  --green-icon: #385c1f;
  --purple-fill: #ecddf0;
  --purple-icon: #683a75;
  --yellow-fill: #f8e7c2;
  --yellow-icon: #6b4e09;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1318;
    --surface: #181f27;
    --surface-variant: #242d39;
    --text: #eaeef3;
    --text-muted: #a9b5c4;
    --primary: #8ccfc8;
    --on-primary: #0a302d;
    --primary-container: #1f4341;
    --on-primary-container: #bfede8;
    --blue-fill: #21344b;
    --blue-icon: #a9c9f0;
    --green-fill: #2a3a22;
    --green-icon: #b9d9a0;
    --purple-fill: #3a2a42;
    --purple-icon: #dab6e4;
    --yellow-fill: #43361a;
    --yellow-icon: #f0d392;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 520px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

main,
.card,
.hero {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

main {
  flex: 1;
}

footer {
  text-align: center;
}

h1,
.brand {
  font-size: 1.5rem;
  font-weight: 600;
  line-height: 1.25;
}

h2 {
  font-size: 1rem;
  font-weight: 600;
}

a:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 4px;
}

.card {
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
}

.notice {
  padding-top: 32px;
  text-align: center;
  text-wrap: pretty;
}

.notice .tile {
  align-self: center;
}

.install {
  gap: 4px;
}

.install p {
  margin-bottom: 4px;
  font-size: 0.875rem;
}

.hero {
  margin: auto 4px;
}

.hero h1 {
  max-width: 8.5em;
  font-size: 2.125rem;
  font-weight: 700;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.tile {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: 4px;
  border-radius: 16px;
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.tile .icon {
  width: 26px;
  height: 26px;
}

.tile.blue {
  background: var(--blue-fill);
  color: var(--blue-icon);
}

.tile.green {
  background: var(--green-fill);
  color: var(--green-icon);
}

.tile.purple {
  background: var(--purple-fill);
  color: var(--purple-icon);
}

.tile.yellow {
  background: var(--yellow-fill);
  color: var(--yellow-icon);
}

.cover {
  margin: -20px -20px 8px;
}

.cover img {
  display: block;
  width: 100%;
  max-height: min(50vh, 400px);
  border-radius: 20px 20px 0 0;
  border-bottom: 1px solid var(--surface-variant);
  background: var(--surface-variant);
  object-fit: contain;
}

.excerpt {
  white-space: pre-line;
}

.muted,
.caption {
  color: var(--text-muted);
}

.caption {
  font-size: 0.75rem;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
}

.stacked .button {
  width: 100%;
}

.button {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button.tonal {
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.desktop-hint {
  display: none;
  text-align: center;
}

@media (min-width: 600px) and (pointer: fine) {
  .desktop-hint {
    display: block;
  }

  .button:hover {
    opacity: 0.85;
  }
}

.button:active {
  opacity: 0.65;
}
