import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type ReportContent,
  reportContentSchema,
} from '../../../domain/models/report';
import { useServices } from '../../context/ServicesContext';
import { queryClient } from '../../store/queryCache';
import { showToast } from '../../store/toastStore';
import { EMPTY_REPORT_DRAFT, useReportDraftStore } from './reportDraftStore';

interface ReportForm {
  control: Control<ReportContent>;
  isAlreadyReported: boolean;
  isSending: boolean;
  error: Error | null;
  submitForm(): void;
}

const getDraftNote = (listingId: string): string => {
  const draft = useReportDraftStore.getState();
  return draft.listingId === listingId ? draft.note : '';
};

export const useReportForm = (
  listingId: string,
  reporterId: string,
  onSent: () => void,
): ReportForm => {
  const { t } = useTranslation('moderation');
  const { reports } = useServices().repositories;
  const { control, handleSubmit, subscribe } = useForm<ReportContent>({
    resolver: zodResolver(reportContentSchema),
    defaultValues: { note: getDraftNote(listingId) },
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          useReportDraftStore.setState({ listingId, note: values.note }),
      }),
    [listingId, subscribe],
  );

  const queryKey = ['hasReport', listingId, reporterId];
  const { data: isAlreadyReported = false } = useQuery({
    queryKey,
    queryFn: () => reports.hasReport(listingId, reporterId),
  });
  const request = useMutation({
    mutationFn: (content: ReportContent) =>
      reports.createReport(listingId, reporterId, content),
    onSuccess: () => {
      onSent();
      showToast(t('report.sent'));
      queryClient.setQueryData(queryKey, true);
      useReportDraftStore.setState(EMPTY_REPORT_DRAFT);
    },
  });

  return {
    control,
    isAlreadyReported,
    isSending: request.isPending,
    error: request.error,
    submitForm: handleSubmit(content => request.mutate(content)),
  };
};
