import type { ConsoleState } from './consoleState';

export default function EmailPanel({ emails }: Pick<ConsoleState, 'emails'>) {
  const rows = emails.map(({ to, subject, html }, index) => (
    <details key={index}>
      <summary className="row">
        <span className="row-text">
          <strong>{subject}</strong>
          <span className="muted">To {to}</span>
        </span>
      </summary>
      <iframe title={subject} srcDoc={html} sandbox="" loading="lazy" />
    </details>
  ));

  return (
    <section className="card">
      <h2>Email</h2>
      {rows.length === 0 && (
        <p className="muted">
          No email yet. Sign in to the app with any address, and its code
          appears here.
        </p>
      )}
      {rows.toReversed()}
    </section>
  );
}
