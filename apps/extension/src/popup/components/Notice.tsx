import type { LucideIcon } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import type { Tint } from '../phoneModules';

interface Props {
  icon: LucideIcon;
  tint?: Tint;
  title: string;
  message: string;
  /** Actions. */
  children?: ComponentChildren;
}

/** An empty, error or offline state. */
export default function Notice({
  icon: Icon,
  tint,
  title,
  message,
  children,
}: Props) {
  return (
    <div className="notice">
      <span className="tile" data-tint={tint}>
        <Icon size={26} />
      </span>
      <div role="alert">
        <h2>{title}</h2>
        <p className="muted">{message}</p>
      </div>
      {children}
    </div>
  );
}
