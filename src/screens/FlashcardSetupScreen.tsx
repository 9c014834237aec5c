import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MODE_ICONS } from '@/components/learn/modeIcons';
import { SetupIntro } from '@/components/learn/SetupIntro';
import { SourcePicker } from '@/components/learn/SourcePicker';
import { StartFooter } from '@/components/learn/StartFooter';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackScreen } from '@/components/ui/StackScreen';
import { NAME_COUNT } from '@/content/names';
import { createFreeDeck, DECK_SIZES } from '@/domain/flashcards';
import { useNameSource } from '@/hooks/useNameSource';
import type { StackRouteProps } from '@/navigation/routes';

export function FlashcardSetupScreen({
  navigation,
}: StackRouteProps<'FlashcardSetup'>): ReactElement {
  const { t } = useTranslation();
  const selection = useNameSource();
  const [deckSize, setDeckSize] = useState<number>(DECK_SIZES[0]);
  const { sourceIds } = selection;

  const footer = (
    <StartFooter
      sourceSize={sourceIds.length}
      lengthText={t('flashcards.cardCount', { count: Math.min(deckSize, sourceIds.length) })}
      onStart={() =>
        navigation.replace('Flashcards', { deck: createFreeDeck(sourceIds, Math.random, deckSize) })
      }
    />
  );
  return (
    <StackScreen title={t('flashcards.title')} footer={footer}>
      <SetupIntro icon={MODE_ICONS.flashcards} text={t('flashcards.intro')} />
      <SourcePicker {...selection} />
      <Section title={t('flashcards.deckSize')}>
        <SegmentedControl
          label={t('flashcards.deckSize')}
          options={DECK_SIZES.map((value) => ({
            value,
            label: value === NAME_COUNT ? t('flashcards.allCards') : String(value),
          }))}
          value={deckSize}
          onChange={setDeckSize}
        />
      </Section>
    </StackScreen>
  );
}
