import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AssistantTurn } from '../../../../domain/models/assistantTurn';
import { MessageBubble } from '../../../components/chat/MessageBubble';
import { Notice } from '../../../components/common/Notice';

interface Props {
  turn: AssistantTurn;
}

export const TurnBubble = memo(({ turn }: Props): ReactNode => {
  const { t } = useTranslation('assistant');
  return (
    <View>
      <MessageBubble isOutgoing={turn.role === 'user'} text={turn.text} />
      {turn.includesSafetyAdvice && (
        <Notice
          tone="tip"
          icon="shield-check-outline"
          title={t('safety.title')}
          body={t('safety.body')}
          style={styles.advice}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ advice: { marginVertical: 6 } });
