import type { ReactNode } from 'react';

interface Props {
  icon: ReactNode;
  title: string;
  isConfirmed?: boolean;
  /** An action or detail at the end of the row. */
  children?: ReactNode;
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
