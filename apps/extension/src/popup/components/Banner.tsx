import { CircleAlert, type LucideIcon } from 'lucide-preact';
import type { ComponentChildren } from 'preact';

interface Props {
  tone: 'warning' | 'error';
  icon?: LucideIcon;
  children: ComponentChildren;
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
