:root {
  color-scheme: light dark;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 1160px;
  margin: auto;
  padding: 0 16px 24px;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  gap: 16px;
  align-items: start;
}

@media (max-width: 860px) {
  main {
    grid-template-columns: minmax(0, 1fr);
  }
}

h1 {
  font-size: 24px;
}

h2 {
  font-size: 18px;
}

button,
.button-row a {
  display: inline-grid;
  place-items: center;
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 24px;
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
  font: inherit;
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;

  &:hover {
    opacity: 0.88;
  }
  &:active {
    opacity: 0.72;
  }
  &:disabled {
    opacity: 0.4;
    cursor: default;
  }
}

.primary {
  flex: none;
  background: var(--primary);
  color: var(--onPrimary);
}

.chip {
  min-height: 36px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: none;
  color: var(--text);
  font-weight: 500;

  &[aria-pressed='true'] {
    border-color: transparent;
    background: var(--primaryContainer);
    color: var(--onPrimaryContainer);
  }
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  padding: 24px 0;

  img {
    width: 40px;
    border-radius: 12px;
  }
}

.badge {
  padding: 4px 8px;
  border-radius: 8px;
  background: var(--warningContainer);
  color: var(--onWarningContainer);
  font-size: 12px;
  font-weight: 600;
}

.column,
.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.card {
  gap: 12px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  padding-top: 12px;
  border-top: 1px solid var(--surfaceVariant);
}

.row-text {
  display: grid;
  flex: auto;
  overflow-wrap: anywhere;
}

strong {
  font-weight: 600;
}

summary {
  cursor: pointer;

  &::after {
    content: 'Show';
    color: var(--primary);
    font-size: 14px;
    font-weight: 600;
  }
  [open] > &::after {
    content: 'Hide';
  }
}

iframe {
  width: 100%;
  height: 400px;
  margin-top: 12px;
  border: 0;
  border-radius: 12px;
}

.muted {
  color: var(--textMuted);
  font-size: 14px;
}

.error {
  margin-bottom: 8px;
  padding: 12px;
  border-radius: 12px;
  background: var(--errorContainer);
  color: var(--onErrorContainer);
}
