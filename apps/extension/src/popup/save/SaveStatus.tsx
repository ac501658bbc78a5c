import type { ComponentChildren } from 'preact';

interface Props {
  icon: ComponentChildren;
  title: string;
  isConfirmed?: boolean;
  /** An action or detail at the end of the row. */
  children?: ComponentChildren;
}

export default function SaveStatus({
  icon,
  title,
  isConfirmed = false,
  children,
}: Props) {
  return (
    <div className="save-status">
      <span className="status-icon" data-confirmed={isConfirmed}>
        {icon}
      </span>
      <div role="alert">
        <h2>{title}</h2>
      </div>
      {children}
    </div>
  );
}
