import type { ConsoleState } from './consoleState';

export default function PushPanel({
  pushNotifications,
}: Pick<ConsoleState, 'pushNotifications'>) {
  const rows = pushNotifications.map(({ title, body }, index) => (
    <div key={index} className="row">
      <span className="row-text">
        <strong>{title}</strong>
        <span className="muted">{body}</span>
      </span>
    </div>
  ));

  return (
    <section className="card">
      <h2>Push notifications</h2>
      {rows.length === 0 && (
        <p className="muted">
          None yet. Set a reminder in the app, and it appears here when it is
          due.
        </p>
      )}
      {rows.toReversed()}
    </section>
  );
}
