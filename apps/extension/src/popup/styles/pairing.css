.pairing {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 24px 24px 16px;
  overflow-y: auto;
  h1 {
    font-size: 24px;
    font-weight: 700;
    line-height: 30px;
  }
  form {
    display: flex;
    flex-direction: column;
    gap: 6px;
  }
  .button {
    min-height: 44px;
  }
  .code-input {
    border: 1px solid var(--outline);
    border-radius: 16px;
    background: var(--surface);
    font-size: 22px;
    line-height: 28px;
    letter-spacing: 3px;
    text-align: center;
    text-transform: uppercase;
    &::placeholder {
      color: var(--outline);
    }
    &[aria-invalid='true'] {
      border-color: var(--error);
      outline-color: var(--error);
    }
  }
}

.steps {
  gap: 8px;
  li {
    display: flex;
    align-items: center;
    gap: 12px;
    counter-increment: step;
  }
  li::before {
    content: counter(step);
    flex: none;
    width: 24px;
    border-radius: 50%;
    background: var(--primaryContainer);
    color: var(--onPrimaryContainer);
    font-size: 12px;
    font-weight: 500;
    line-height: 24px;
    text-align: center;
  }
}
