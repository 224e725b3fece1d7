import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

interface CardProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function Card({ icon: Icon, title, children }: CardProps): ReactElement {
  return (
    <section className="card" aria-label={title}>
      <h2>
        <Icon size={16} aria-hidden />
        {title}
      </h2>
      {children}
    </section>
  );
}
