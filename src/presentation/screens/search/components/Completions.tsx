import { memo, type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { isQueryTooLong } from '../../../../domain/search/state/searchQuery';
import { suggestCompletions } from '../../../../domain/search/suggestions/suggestCompletions';
import { ListRow } from '../../../components/common/ListRow';
import { GUTTER } from '../../../theme/metrics';
import type { SearchDispatch } from '../hooks/useSearchState';

interface Props {
  inputText: string;
  dispatch: SearchDispatch;
}

const FIRST_WORD_LIMIT = 3;
/** Lower-ranked completions rarely agree with the words before them. */
const LATER_WORD_LIMIT = 1;

export const Completions = memo(({ inputText, dispatch }: Props): ReactNode => {
  const [dismissedText, setDismissedText] = useState<string | null>(null);

  // Scrolling the results closes the keyboard, and then they need the space.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      setDismissedText(inputText),
    );
    return () => subscription.remove();
  }, [inputText]);

  if (inputText === dismissedText || isQueryTooLong(inputText)) {
    return null;
  }
  const limit = inputText.trim().includes(' ')
    ? LATER_WORD_LIMIT
    : FIRST_WORD_LIMIT;
  return (
    <View style={styles.list}>
      {suggestCompletions(inputText, limit).map(raw => (
        <ListRow
          key={raw}
          icon="magnify"
          title={raw}
          trailing={null}
          onPress={() => dispatch({ type: 'submitText', raw })}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ list: { paddingHorizontal: GUTTER } });
