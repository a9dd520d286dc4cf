import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { Loaded } from '@/hooks/useResource';

/** Longer than fits the folded lines on any phone. */
const FOLD_FROM_LENGTH = 280;
const FOLDED_LINES = 5;

export function Description({
  description: { value: text, load },
}: {
  description: Loaded<string | null>;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isFolded = !isOpen && (text?.length ?? 0) > FOLD_FROM_LENGTH;
  const absence =
    text === null
      ? 'travel.noDescription'
      : load.failure
        ? 'travel.descriptionFailed'
        : 'common.loading';
  return (
    <Section title={t('travel.about')}>
      <Card>
        {text ? (
          // Android does not shorten text that can be selected.
          <AppText selectable={!isFolded} numberOfLines={isFolded ? FOLDED_LINES : undefined}>
            {text}
          </AppText>
        ) : (
          <AppText variant="small" ink="secondary">
            {t(absence)}
          </AppText>
        )}
        {isFolded && <Button label={t('travel.readMore')} onPress={() => setIsOpen(true)} />}
      </Card>
    </Section>
  );
}
