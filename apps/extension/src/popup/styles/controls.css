button,
input,
select,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

::placeholder {
  color: var(--textMuted);
}

button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  font-weight: 500;
  cursor: pointer;
  &:hover {
    background-image: linear-gradient(
      color-mix(in srgb, currentColor 10%, transparent) 0 0
    );
  }
  &:active,
  &:disabled {
    opacity: 0.65;
  }
  &[aria-pressed='true'] svg {
    fill: currentColor;
  }
}

.button {
  min-height: 36px;
  padding: 0 16px;
  border-radius: 999px;
  &.filled {
    background-color: var(--primary);
    color: var(--onPrimary);
  }
  &.tonal {
    background-color: var(--primaryContainer);
    color: var(--onPrimaryContainer);
  }
  &.outlined {
    border: 1px solid var(--outline);
  }
  &.text {
    color: var(--primary);
  }
  &.error {
    color: var(--error);
  }
  &.small {
    min-height: 28px;
    padding: 0 8px;
    font-size: 12px;
  }
}

.icon-button {
  width: 36px;
  height: 36px;
  border-radius: 50%;
  color: var(--textMuted);
  &.like[aria-pressed='true'] {
    color: var(--like);
  }
}

.chip {
  min-height: 32px;
  padding: 0 12px;
  border-radius: 12px;
  background-color: var(--surface);
  &[data-selected='true'] {
    background-color: var(--primaryContainer);
    color: var(--onPrimaryContainer);
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  color: var(--textMuted);
  font-size: 12px;
  font-weight: 500;
  line-height: 16px;
  input,
  select,
  textarea {
    width: 100%;
    padding: 10px 12px;
    border-radius: 12px;
    outline-offset: -2px;
    background: var(--background);
    color: var(--text);
    font-size: 14px;
    line-height: 20px;
  }
  textarea {
    min-height: 60px;
    max-height: 140px;
    font-weight: 400;
    resize: none;
    field-sizing: content;
  }
}

.field-heading {
  display: flex;
  justify-content: space-between;
}

.select {
  position: relative;
  display: flex;
  align-items: center;
  select {
    padding-inline: 36px 28px;
    text-overflow: ellipsis;
    cursor: pointer;
    appearance: none;
  }
  svg {
    position: absolute;
    pointer-events: none;
  }
  svg:first-child {
    left: 10px;
    color: var(--primary);
  }
  svg:last-child {
    right: 10px;
  }
}
