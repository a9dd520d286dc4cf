import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Facts';
import { Section } from '@/components/ui/Section';
import { useResource } from '@/hooks/useResource';
import { useRetry } from '@/hooks/useRetry';

function Remark({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="small" ink="secondary">
      {text}
    </AppText>
  );
}

function SourceText({ contentId }: { contentId: string }): ReactElement {
  const { t } = useTranslation();
  const retry = useRetry();
  const { value: notes, load } = useResource((resources) => resources.accessibility(contentId));
  if (notes?.length === 0) return <Remark text={t('access.none')} />;
  if (notes) {
    return (
      <>
        {notes.map(({ topic, text }) => (
          <Fact key={topic} label={t(`access.topic.${topic}`)} text={text} />
        ))}
      </>
    );
  }
  if (!load.failure) return <Remark text={t('common.loading')} />;
  return (
    <>
      <Remark text={`${t('access.failed')} ${t(`status.failure.${load.failure}`)}`} />
      <Button label={t('common.retry')} onPress={retry} />
    </>
  );
}

/** The source's words and nothing else: an icon or a colour would read as a verdict. */
export function AccessibilitySection({ contentId }: { contentId: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('access.title')} note={t('access.notVerified')}>
      <Card>
        {contentId ? <SourceText contentId={contentId} /> : <Remark text={t('access.none')} />}
      </Card>
    </Section>
  );
}
