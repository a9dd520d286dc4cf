import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BAND_ICONS } from '@/components/score/bandIcons';
import { spokenScore } from '@/components/score/wording';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { spoken } from '@/components/ui/wording';
import { CONCERNS } from '@/domain/scoring/constants';
import { bandOf, shownScore, type Scores } from '@/domain/scoring/score';
import { useConcerns } from '@/hooks/useConcerns';

export function ConcernScores({ scores }: { scores: Scores }): ReactElement {
  const { t } = useTranslation();
  const active = useConcerns();
  const { lowest } = shownScore(scores, active);
  const shownMark = t(active.length > 1 ? 'dish.lowestShown' : 'dish.shown');
  return (
    <Section title={t('dish.byConcern')}>
      <Card>
        {CONCERNS.map((concern) => {
          const name = t(`score.concern.${concern}`);
          const band = bandOf(scores[concern]);
          const mark = lowest.includes(concern) && shownMark;
          return (
            <View
              key={concern}
              accessible
              role="group"
              aria-label={spoken(name, spokenScore(t, scores, [concern]), mark)}
              style={layout.wrap}
            >
              <AppText variant={active.includes(concern) ? 'strong' : 'body'} style={layout.grow}>
                {name}
              </AppText>
              {mark && <Tag text={mark} tone="accent" />}
              <View style={layout.wrap}>
                <AppText variant="subtitle" ink={band}>
                  {scores[concern]}
                </AppText>
                <Icon icon={BAND_ICONS[band]} ink={band} size={18} />
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
