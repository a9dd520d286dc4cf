import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';

export function Topic({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Section title={title}>
      <Card>{children}</Card>
    </Section>
  );
}

export function Prose({ text }: { text: string }): ReactElement {
  return <AppText variant="small">{text}</AppText>;
}
