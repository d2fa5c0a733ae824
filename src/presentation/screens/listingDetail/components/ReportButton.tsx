import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { ReportSheet } from '../../../components/reports/ReportSheet';
import { useRequireMember } from '../../../hooks/useRequireMember';

export const ReportButton = ({
  listingId,
}: {
  listingId: string;
}): ReactNode => {
  const { t } = useTranslation('listing');
  const requireMember = useRequireMember();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={t('report')}
        icon="flag-outline"
        variant="plain"
        isCompact
        onPress={async () => setIsSheetOpen((await requireMember()) !== null)}
      />
      {isSheetOpen && (
        <ReportSheet
          listingId={listingId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
