import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tint } from '../../shared/phoneModules';

interface Props {
  icon: LucideIcon;
  tint?: Tint;
  title: string;
  message: string;
  /** Actions. */
  children?: ReactNode;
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
