import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { showErrorToast } from '../../store/toastStore';
import { GUTTER, MIN_TARGET_SIZE } from '../../theme/metrics';
import { INPUT_TEXT_STYLE } from '../../theme/typography';
import { createStylesHook, useColors } from '../../theme/useTheme';
import { IconButton } from '../common/IconButton';
import { Typography } from '../common/Typography';

interface Props {
  /** Also the input's accessible name. */
  placeholder: string;
  /** A longer text is kept and explained, not truncated. */
  maxLength: number;
  /** Receives the trimmed text. A rejection keeps the input and shows the error. */
  onSend(text: string): Promise<void> | void;
  initialText?: string;
  onChangeText?(text: string): void;
  isSendDisabled?: boolean;
  /** A button before the input. */
  leading?: ReactNode;
  /** Shown above the input. With one, the text may be empty. */
  attachment?: ReactNode;
}

/** Holds the typed text itself, so that a keystroke renders nothing else. */
export const Composer = ({
  placeholder,
  maxLength,
  onSend,
  initialText = '',
  onChangeText,
  isSendDisabled = false,
  leading,
  attachment,
}: Props): ReactNode => {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const colors = useColors();
  const [text, setText] = useState(initialText);
  const [isSending, setIsSending] = useState(false);
  const latestText = useRef(text);

  const trimmedText = text.trim();
  const isTooLong = trimmedText.length > maxLength;
  const isEmpty = trimmedText === '' && !attachment;

  const changeText = (nextText: string): void => {
    latestText.current = nextText;
    setText(nextText);
    onChangeText?.(nextText);
  };

  const sendText = async (): Promise<void> => {
    setIsSending(true);
    try {
      await onSend(trimmedText);
      // Keeps what was typed while onSend was pending.
      changeText(latestText.current.replace(text, ''));
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsSending(false);
    }
  };

  return (
    <View style={styles.composer}>
      {attachment}
      <View style={styles.row}>
        {leading}
        <TextInput
          multiline
          value={text}
          onChangeText={changeText}
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label={t('composer.send')}
          color="onPrimary"
          background="primary"
          disabled={isEmpty || isTooLong || isSending || isSendDisabled}
          onPress={sendText}
        />
      </View>
      {isTooLong && (
        <Typography variant="note" color="danger" role="alert">
          {t('composer.tooLong', { length: trimmedText.length, maxLength })}
        </Typography>
      )}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  composer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 132,
    paddingHorizontal: 16,
    // iOS ignores paddingVertical in a multiline input.
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.input,
    color: colors.text,
  },
}));
