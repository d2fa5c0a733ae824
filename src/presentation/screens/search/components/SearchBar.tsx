import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { IconButton } from '../../../components/common/IconButton';
import { useFieldBoxStyles } from '../../../components/forms/FieldFrame';
import { GUTTER } from '../../../theme/metrics';
import { INPUT_TEXT_STYLE } from '../../../theme/typography';
import { createStylesHook, useColors } from '../../../theme/useTheme';
import type { SearchDispatch } from '../hooks/useSearchState';

interface Props {
  inputText: string;
  autoFocus: boolean;
  dispatch: SearchDispatch;
}

export const SearchBar = ({
  inputText,
  autoFocus,
  dispatch,
}: Props): ReactNode => {
  const { t } = useTranslation(['search', 'common']);
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  const clearText = (): void => {
    dispatch({ type: 'typeText', raw: '' });
    inputRef.current?.focus();
  };

  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-left"
        label={t('common:actions.back')}
        onPress={navigation.goBack}
      />
      <View style={[boxStyles.box, styles.box, isFocused && boxStyles.focused]}>
        <TextInput
          ref={inputRef}
          aria-label={t('input.label')}
          placeholder={t('input.label')}
          placeholderTextColor={colors.textSecondary}
          value={inputText}
          onChangeText={raw => dispatch({ type: 'typeText', raw })}
          onSubmitEditing={({ nativeEvent }) =>
            dispatch({ type: 'submitText', raw: nativeEvent.text })
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {inputText !== '' && (
          <IconButton
            icon="close-circle"
            label={t('input.clear')}
            color="textSecondary"
            background="transparent"
            onPress={clearText}
          />
        )}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
    paddingBottom: 6,
  },
  box: { flex: 1, minHeight: 48, backgroundColor: colors.surface },
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    minWidth: 0,
    paddingLeft: 14,
    paddingVertical: 12,
    color: colors.text,
  },
}));
