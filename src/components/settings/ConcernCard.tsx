import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { CONCERN_WEIGHT, type Concern } from '@/domain/scoring/constants';
import { concernSet } from '@/store/criteria';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useIsTextLarge } from '@/theme/textScale';
import { corner } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const ICONS = { general: Scale, hypertension: HeartPulse, diabetes: Droplet };

/** The whole card is the switch, so the knob is only a picture of one. */
export function ConcernCard({ concern }: { concern: Concern }): ReactElement {
  const { t } = useTranslation();
  const { accent, secondary, card } = usePalette();
  const dispatch = useAppDispatch();
  const isStacked = useIsTextLarge();
  const isFixed = concern === 'general';
  const isOn = useAppSelector((state) => isFixed || state.criteria[concern]);
  const detail = t(`criteria.${concern}`, { weight: CONCERN_WEIGHT });
  const knob = (
    <View
      style={[
        styles.track,
        isOn && styles.on,
        isFixed && styles.fixed,
        { backgroundColor: isOn ? accent.fill : secondary },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: card }]} />
    </View>
  );
  return (
    <TouchableCard
      role="switch"
      label={t(`score.concern.${concern}`)}
      accessibilityHint={detail}
      aria-checked={isOn}
      disabled={isFixed}
      onPress={() => !isFixed && dispatch(concernSet({ concern, isOn: !isOn }))}
      style={[styles.card, isOn && !isFixed && { borderColor: accent.fill }]}
    >
      <InfoRow
        icon={ICONS[concern]}
        title={t(`score.concern.${concern}`)}
        detail={detail}
        trailing={!isStacked && knob}
      />
      {isStacked && knob}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
  track: { width: 48, padding: 3, borderRadius: corner.full },
  on: { alignItems: 'flex-end' },
  fixed: { opacity: 0.45 },
  thumb: { width: 22, height: 22, borderRadius: corner.full },
});
