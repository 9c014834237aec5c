import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useOpenName } from '@/hooks/useOpenName';

import { NameRow } from './NameRow';

interface NameSectionProps {
  title: string;
  nameIds: readonly number[];
}

/** A titled group of names that open their detail. Renders nothing without names. */
export function NameSection({ title, nameIds }: NameSectionProps): ReactElement | null {
  const openName = useOpenName();
  if (nameIds.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {nameIds.map((nameId) => (
          <NameRow key={nameId} nameId={nameId} onPress={openName} />
        ))}
      </RowGroup>
    </Section>
  );
}
