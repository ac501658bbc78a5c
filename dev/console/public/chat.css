.chat {
  position: sticky;
  top: 16px;
  height: max(560px, 100vh - 112px);
}

.chat-header,
.shortcuts,
.composer {
  display: flex;
  gap: 8px;
  align-items: center;
}

.chat-header h2 {
  flex: 1;
}

.shortcuts {
  flex-wrap: wrap;
}

/* A reversed column stays scrolled to its end as messages arrive. */
.transcript {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 12px;
  overflow-y: auto;
  border-radius: 12px;
  background: var(--background);
}

.placeholder {
  max-width: 300px;
  margin: auto;
  text-align: center;
}

.messages {
  display: grid;
  gap: 8px;
}

.message {
  display: grid;
  gap: 4px;
  justify-self: start;
  max-width: 85%;
}

.bubble {
  padding: 8px 12px;
  border-radius: 16px 16px 16px 4px;
  background: var(--surface);
  white-space: pre-wrap;
  overflow-wrap: anywhere;

  small {
    float: right;
    margin: 4px 0 0 12px;
    font-size: 12px;
    opacity: 0.8;
  }
}

.message[data-type^='user'] {
  justify-self: end;

  .bubble {
    border-radius: 16px 16px 4px;
    background: var(--primary);
    color: var(--onPrimary);
  }
}

.message[data-type='tapAnswer'] {
  justify-self: center;

  .bubble {
    border-radius: 16px;
    background: var(--surfaceVariant);
    font-size: 14px;
  }
}

.button-row {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 4px;

  button,
  a {
    min-height: 40px;
    border-radius: 8px;
  }
}

.attachment {
  margin: 0 8px 8px 0;
}

.composer input {
  flex: 1;
  min-width: 0;
  height: 48px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 24px;
  background: none;
  color: inherit;
  font: inherit;

  &::placeholder {
    color: var(--textMuted);
  }
}
