import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { INPUT_TEXT_STYLE } from '../../theme/typography';
import { createStylesHook, useColors } from '../../theme/useTheme';
import { IconButton } from '../common/IconButton';
import {
  FieldFrame,
  type FieldFrameProps,
  useFieldBoxStyles,
} from './FieldFrame';

export interface TextFieldProps extends FieldFrameProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** Set inside a Sheet, which must move clear of the keyboard. */
  isInSheet?: boolean;
}

export const TextField = ({
  label,
  labelAccessory,
  hint,
  error,
  containerStyle,
  isInSheet = false,
  secureTextEntry,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const colors = useColors();
  const { SheetTextInput } = useServices().views;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const Input = isInSheet ? SheetTextInput : TextInput;

  return (
    <FieldFrame
      label={label}
      labelAccessory={labelAccessory}
      hint={hint}
      error={error}
      containerStyle={containerStyle}
    >
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          error !== undefined && boxStyles.invalid,
        ]}
      >
        <Input
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            color="textSecondary"
            background="transparent"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
};

const useStyles = createStylesHook(colors => ({
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: 14,
    color: colors.text,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
}));
