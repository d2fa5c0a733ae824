import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserId } from '../../store/sessionStore';
import { Sheet } from '../common/Sheet';
import { ReportForm } from './ReportForm';

interface Props {
  listingId: string;
  onClose(): void;
}

/** Renders nothing for a guest. */
export const ReportSheet = ({ listingId, onClose }: Props): ReactNode => {
  const { t } = useTranslation('moderation');
  const userId = useUserId();
  return (
    userId !== null && (
      <Sheet title={t('report.title')} onClose={onClose}>
        <ReportForm
          listingId={listingId}
          reporterId={userId}
          onSent={onClose}
        />
      </Sheet>
    )
  );
};
