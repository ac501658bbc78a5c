.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 12px;
  border-radius: 20px;
  background: var(--surface);
}

.item {
  display: flex;
  align-items: center;
  gap: 12px;
}

.item-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
}

.item-title {
  font-size: 15px;
}

.removed .item-title {
  color: var(--textMuted);
  text-decoration: line-through;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 12px;
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
}

/* The border outlines a white page on a white card. */
img.tile {
  border: 1px solid var(--surfaceVariant);
  object-fit: cover;
  object-position: top;
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.tag {
  height: 24px;
  padding: 0 8px;
  border-radius: 8px;
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
  font-size: 12px;
  font-weight: 500;
  line-height: 24px;
}

.skeleton {
  .tile,
  .tag,
  .skeleton-line {
    background: var(--surfaceVariant);
  }
  .tag {
    width: 64px;
  }
}

.skeleton-line {
  height: 12px;
  margin: 3px 0;
  border-radius: 6px;
  &:last-child {
    width: 45%;
  }
}

.save-status {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 36px;
  [role='alert'] {
    flex: 1;
  }
  .muted {
    padding-right: 8px;
  }
}

.status-icon {
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--surfaceVariant);
  color: var(--textMuted);
  &[data-confirmed='true'] {
    background: var(--primaryContainer);
    color: var(--onPrimaryContainer);
  }
}

.queue-row {
  flex-direction: row;
  align-items: center;
  gap: 0;
  padding: 8px 8px 8px 16px;
}

.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 12px;
  border-radius: 12px;
  &[data-tone='warning'] {
    background: var(--warningContainer);
    color: var(--onWarningContainer);
  }
  &[data-tone='error'] {
    background: var(--errorContainer);
    color: var(--onErrorContainer);
  }
}

.notice {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 20px 16px 16px;
  text-align: center;
  text-wrap: pretty;
  .tile {
    border-radius: 16px;
  }
  h2 {
    margin-bottom: 4px;
  }
}
