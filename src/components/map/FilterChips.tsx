import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import Star from 'lucide-react-native/icons/star';
import Utensils from 'lucide-react-native/icons/utensils';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { toggleCategory, type PlaceFilter } from '@/domain/nearby/filter';
import { CATEGORIES } from '@/domain/places/types';
import { space } from '@/theme/tokens';

export const CATEGORY_ICONS = { restaurant: Utensils, bakery: Croissant, cafe: Coffee };

interface Props {
  filter: PlaceFilter;
  onChange: (filter: PlaceFilter) => void;
}

export const FilterChips = memo(function FilterChips({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { categories, starredOnly } = filter;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          icon={CATEGORY_ICONS[category]}
          label={t(`place.category.${category}`)}
          isOn={categories.includes(category)}
          onPress={() =>
            onChange({ starredOnly, categories: toggleCategory(categories, category) })
          }
        />
      ))}
      <Chip
        icon={Star}
        label={t('map.starredOnly')}
        isOn={starredOnly}
        onPress={() => onChange({ categories, starredOnly: !starredOnly })}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({ chips: { gap: space.xs, paddingHorizontal: space.lg } });
