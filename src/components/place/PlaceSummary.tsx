import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caveats } from '@/components/score/Caveats';
import { ScoreGauge } from '@/components/score/ScoreGauge';
import { menuCaveats } from '@/components/score/wording';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { isWaiting, type RatedPlace } from '@/domain/rating/ratePlace';
import { useConcerns } from '@/hooks/useConcerns';

import { basisLines, verdict } from './wording';

export function PlaceSummary({ rated }: { rated: RatedPlace }): ReactElement {
  const { t } = useTranslation();
  const concerns = useConcerns();
  return (
    <Card>
      {rated.scores ? (
        <ScoreGauge scores={rated.scores} />
      ) : (
        <View style={[layout.stack, styles.centred]}>
          <IconDisc icon={isWaiting(rated) ? CircleDashed : Minus} tone="neutral" size={56} />
          <AppText variant="heading" isCentred>
            {verdict(t, rated, concerns)}
          </AppText>
        </View>
      )}
      <Caveats caveats={menuCaveats(t, rated.menu, concerns)} isCentred />
      <View>
        {basisLines(t, rated, concerns).map((line) => (
          <AppText key={line} variant="small" ink="secondary" isCentred>
            {line}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
