import SearchIcon from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { LIMITS } from '@/domain/limits';
import { useIsTextLarge } from '@/theme/textScale';
import { corner, MIN_TARGET, shadow, space, textStyles } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Banner } from './Banner';
import { useSurface } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  query: string;
  onChange: (query: string) => void;
  onSubmit?: () => void;
  isFloating?: boolean;
}

export function SearchField({ label, query, onChange, onSubmit, isFloating }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.stack}>
      <View
        style={[
          styles.pill,
          isFloating && styles.floating,
          useSurface(),
          isFocused && { borderColor: palette.accent.fill },
        ]}
      >
        <Icon icon={SearchIcon} ink={isFocused ? 'accent' : 'secondary'} />
        <TextInput
          role="searchbox"
          aria-label={label}
          // A placeholder cannot wrap, so the full label would be clipped.
          placeholder={useIsTextLarge() ? t('common.search') : label}
          placeholderTextColor={palette.secondary}
          value={query}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={[styles.input, { color: palette.text }]}
        />
        {query !== '' && (
          <Touchable
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
            style={styles.clear}
          >
            <Icon icon={X} ink="secondary" />
          </Touchable>
        )}
      </View>
      {query.length > LIMITS.searchLength && (
        <Banner
          tone="caution"
          icon={SearchIcon}
          title={t('common.searchTooLong', { limit: LIMITS.searchLength })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderRadius: corner.control,
    borderWidth: 1,
  },
  floating: { boxShadow: shadow.floating },
  // The pill's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET,
    paddingHorizontal: space.sm,
    fontSize: textStyles.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: { alignItems: 'center' },
});
