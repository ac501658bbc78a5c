/* The values are those of apps/mobile/src/theme. */
:root {
  --background: #eef1f5;
  --surface: #ffffff;
  --text: #242b36;
  --text-muted: #4f5a6b;
  --primary: #1f6763;
  --on-primary: #ffffff;
  --primary-container: #cdeae6;
  --on-primary-container: #124743;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1318;
    --surface: #181f27;
    --text: #eaeef3;
    --text-muted: #a9b5c4;
    --primary: #8ccfc8;
    --on-primary: #0a302d;
    --primary-container: #1f4341;
    --on-primary-container: #bfede8;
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
.card {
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
  font-weight: 500;
  line-height: 1.25;
}

h2 {
  font-size: 1rem;
  font-weight: 500;
}

a {
  color: var(--primary);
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
  padding: 24px;
  border-radius: 20px;
  background: var(--surface);
}

.cover {
  width: calc(100% + 48px);
  max-height: 60vh;
  margin: -24px -24px 8px;
  border-radius: 20px 20px 0 0;
  background: var(--primary-container);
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

.button {
  flex: 1 1 auto;
  padding: 14px 24px;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 500;
  text-align: center;
  text-decoration: none;
}

.button.tonal {
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.button:active {
  opacity: 0.65;
}
