import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REPORT_REASONS } from '../../../domain/models/listing';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePausedUntil } from '../../hooks/usePausedUntil';
import {
  formatError,
  formatFieldError,
  formatRetryTime,
} from '../../i18n/formatFailure';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Notice } from '../common/Notice';
import { FieldFrame } from '../forms/FieldFrame';
import { FormTextField } from '../forms/FormTextField';
import { useReportForm } from './useReportForm';

interface Props {
  listingId: string;
  reporterId: string;
  onSent(): void;
}

export const ReportForm = ({
  listingId,
  reporterId,
  onSent,
}: Props): ReactNode => {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const pausedUntil = usePausedUntil('reportsPausedUntil');
  const { control, isAlreadyReported, isSending, error, submitForm } =
    useReportForm(listingId, reporterId, onSent);
  const { field, fieldState } = useController({ control, name: 'reason' });

  if (isAlreadyReported) {
    return (
      <Notice
        tone="tip"
        icon="check-circle-outline"
        body={t('report.alreadyReported')}
      />
    );
  }
  return (
    <View style={styles.form}>
      <FieldFrame
        label={t('report.reason')}
        error={formatFieldError(fieldState.error)}
      >
        <View
          role="radiogroup"
          aria-label={t('report.reason')}
          style={styles.reasons}
        >
          {REPORT_REASONS.map(reason => (
            <Chip
              key={reason}
              role="radio"
              label={t(`reasons.${reason}`)}
              isSelected={reason === field.value}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </View>
      </FieldFrame>
      <FormTextField
        control={control}
        name="note"
        label={t('report.note')}
        hint={t('report.noteHint')}
        multiline
        isInSheet
      />
      {pausedUntil !== null && (
        <Notice
          tone="warning"
          body={t('report.paused', { retryTime: formatRetryTime(pausedUntil) })}
        />
      )}
      {!isOnline && (
        <Notice tone="warning" icon="wifi-off" body={t('report.offline')} />
      )}
      {isOnline && error && <Notice tone="danger" body={formatError(error)} />}
      <Button
        label={t('report.send')}
        disabled={!isOnline || pausedUntil !== null}
        isLoading={isSending}
        onPress={submitForm}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  form: { gap: 16 },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
