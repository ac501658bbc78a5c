import { CircleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface Props {
  tone: 'warning' | 'error';
  icon?: LucideIcon;
  children: ReactNode;
}

export default function Banner({
  tone,
  icon: Icon = CircleAlert,
  children,
}: Props) {
  return (
    <p role="alert" className="banner" data-tone={tone}>
      <Icon size={18} />
      {children}
    </p>
  );
}
