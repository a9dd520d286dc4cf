import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Facts';
import { handOff } from '@/components/ui/handOff';

import { Topic } from './Topic';

const SOURCES = ['nutrition', 'stores', 'tourism', 'city', 'weather', 'map', 'outlines'] as const;
/** The provider asks for this link beside its credit. */
const TOURISM_POLICY = 'https://api.visitkorea.or.kr/#/useServiceGuide/2';

export function Credits(): ReactElement {
  const { t } = useTranslation();
  return (
    <Topic title={t('sources.title')}>
      {SOURCES.map((source) => (
        <Fact
          key={source}
          label={t(`sources.name.${source}`)}
          text={t(`sources.credit.${source}`)}
        />
      ))}
      <Button
        icon={ExternalLink}
        label={t('sources.tourismPolicy')}
        onPress={() => handOff(t, () => Linking.openURL(TOURISM_POLICY))}
      />
    </Topic>
  );
}
