import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Tag } from '@/components/ui/Tag';
import { TYPICAL_PORTIONS_G, type PortionKind } from '@/domain/matching/portions';
import { formatAmount } from '@/i18n/format';

import { Prose, Topic } from './Topic';

const PORTIONS = Object.entries(TYPICAL_PORTIONS_G) as [PortionKind, number][];

export function MatchingTopics(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Topic title={t('method.menusTitle')}>
        <Prose text={t('method.menus')} />
        <Prose text={t('method.hints')} />
      </Topic>
      <Topic title={t('method.matchingTitle')}>
        <Prose text={t('method.matching')} />
        <Prose text={t('method.rows')} />
      </Topic>
      <Topic title={t('method.portionsTitle')}>
        <Prose text={t('method.portions')} />
        <View style={layout.wrap}>
          {PORTIONS.map(([kind, grams]) => (
            <Tag
              key={kind}
              text={`${t(`method.portionKind.${kind}`)} ${formatAmount('servingG', grams)}`}
            />
          ))}
        </View>
      </Topic>
      <Topic title={t('method.leftOutTitle')}>
        <Prose text={t('method.leftOut')} />
      </Topic>
    </>
  );
}
