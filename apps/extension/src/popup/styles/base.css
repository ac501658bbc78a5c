/* The build adds the color variables: see scripts/themeStylesheet.ts. */
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

:root {
  color-scheme: light dark;
  accent-color: var(--primary);
  scrollbar-color: var(--outline) transparent;
}

body {
  width: 380px;
  background: var(--background);
  color: var(--text);
  font:
    14px/20px system-ui,
    sans-serif;
}

/* Chrome limits a popup's height to 600px. */
#root {
  display: flex;
  flex-direction: column;
  max-height: 600px;
}

h1,
h2 {
  font-size: 17px;
  font-weight: 600;
  line-height: 24px;
}

strong {
  font-weight: 600;
}

ol,
ul {
  list-style: none;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 16px 8px;
  h1 {
    flex: 1;
  }
}

.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  grid-auto-rows: max-content;
  gap: 8px;
  padding: 4px 16px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.footer {
  display: flex;
  align-items: center;
  padding: 6px 12px 8px 20px;
  span {
    flex: 1;
  }
}

.list {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px;
}

.section-title {
  padding: 0 4px;
  color: var(--textMuted);
  font-size: 13px;
  line-height: 20px;
}

.muted {
  color: var(--textMuted);
}

.caption {
  color: var(--textMuted);
  font-size: 12px;
  font-weight: 400;
  line-height: 16px;
  &.warning {
    color: var(--onWarningContainer);
    font-weight: 500;
  }
  &.error {
    color: var(--error);
  }
}

.centered {
  text-align: center;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.clamped {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

@media (prefers-reduced-motion: no-preference) {
  .spinning {
    animation: spin 1s linear infinite;
  }

  .skeleton {
    animation: pulse 0.9s ease-in-out infinite alternate;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
