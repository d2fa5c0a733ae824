import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';

interface Props {
  index: number;
  photoCount: number;
  onMove(targetIndex: number): void;
  onRemove(): void;
  onClose(): void;
}

/** Reorders a photo without dragging, for screen readers too. */
export const PhotoActionsSheet = ({
  index,
  photoCount,
  onMove,
  onRemove,
  onClose,
}: Props): ReactNode => {
  const { t } = useTranslation(['posting', 'common']);
  const moves = [
    { name: 'makeCover', icon: 'star-outline', targetIndex: 0 },
    { name: 'moveEarlier', icon: 'arrow-left', targetIndex: index - 1 },
    { name: 'moveLater', icon: 'arrow-right', targetIndex: index + 1 },
  ] as const;
  const possibleMoves = moves.filter(
    ({ targetIndex }) =>
      targetIndex !== index && targetIndex >= 0 && targetIndex < photoCount,
  );
  return (
    <Sheet title={t('photos.name', { number: index + 1 })} onClose={onClose}>
      {possibleMoves.map(({ name, icon, targetIndex }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`photos.${name}`)}
          trailing={null}
          onPress={() => {
            onClose();
            onMove(targetIndex);
          }}
        />
      ))}
      <ListRow
        icon="trash-can-outline"
        title={t('common:actions.remove')}
        trailing={null}
        isDestructive
        onPress={() => {
          onClose();
          onRemove();
        }}
      />
    </Sheet>
  );
};
