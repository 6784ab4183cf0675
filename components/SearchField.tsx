import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { useFieldStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { createStylesHook, useTheme } from './theme';

interface Props {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: Props): ReactElement {
  const { colors, accent, scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <View style={[fieldStyles.box, styles.box]}>
      <Icon name="search-outline" size={20} tone="muted" />
      <TextInput
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        cursorColor={accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={fieldStyles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          tone="muted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: { paddingLeft: SPACING.lg, borderRadius: RADII.lg, borderWidth: 1, backgroundColor: colors.card },
}));
