/* A fixed height keeps the popup from resizing with each keystroke. */
.search {
  display: flex;
  flex-direction: column;
  height: 500px;
  search {
    display: flex;
    flex-direction: column;
    gap: 8px;
    padding: 4px 16px 8px;
  }
}

.search-bar {
  display: flex;
  align-items: center;
  gap: 10px;
  height: 44px;
  padding: 0 14px;
  border-radius: 999px;
  background: var(--surfaceVariant);
  &:focus-within {
    outline: 2px solid var(--primary);
    outline-offset: -2px;
  }
  input {
    flex: 1;
    min-width: 0;
    outline: 0;
    font-size: 15px;
  }
  kbd {
    padding: 0 6px;
    border-radius: 6px;
    background: var(--surface);
    color: var(--textMuted);
    font-family: inherit;
    font-size: 11px;
  }
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

/* Opens below the Source chip, whose position is fixed. */
.menu {
  inset: 148px auto auto 16px;
  width: 232px;
  padding: 8px;
  border: 0;
  border-radius: 16px;
  background: var(--surface);
  box-shadow:
    0 0 0 1px var(--surfaceVariant),
    0 6px 20px var(--shadow);
  color: var(--text);
  label {
    display: flex;
    align-items: center;
    gap: 10px;
    padding: 6px 8px;
    border-radius: 8px;
    cursor: pointer;
  }
  label:hover {
    background: var(--surfaceVariant);
  }
  svg {
    color: var(--textMuted);
  }
  input {
    width: 16px;
    height: 16px;
  }
  button {
    width: 100%;
  }
}

.result {
  padding: 10px 14px 10px 10px;
  border-radius: 20px;
  outline-offset: -2px;
  background: var(--surface);
  color: inherit;
  text-decoration: none;
  cursor: pointer;
  &:hover {
    background: var(--surfaceVariant);
  }
}

.result-details {
  border-radius: 20px;
  background: var(--surface);
  &[open] summary {
    border-radius: 20px 20px 0 0;
  }
  &[open] strong {
    overflow-wrap: anywhere;
    white-space: normal;
  }
  &[open] .snippet {
    display: block;
  }
}

.item-preview {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 6px 12px 12px;
  img {
    width: 100%;
    border-radius: 12px;
  }
}

.result-caption {
  display: flex;
  align-items: center;
  gap: 4px;
}

.snippet {
  color: var(--textMuted);
  font-size: 13px;
  line-height: 18px;
  mark {
    border-radius: 4px;
    background: var(--primaryContainer);
    color: var(--onPrimaryContainer);
    font-weight: 500;
  }
}

.liked-mark {
  color: var(--like);
  fill: currentColor;
}
