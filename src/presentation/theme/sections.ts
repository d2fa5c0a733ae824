import type { Category } from '../../domain/models/listing';
import type { IconName } from '../components/common/Icon';

/** The categories and the giveaway section. */
export type Section = Category | 'giveaway';

export const SECTION_STYLES: Record<
  Section,
  { icon: IconName; tileColor: string; iconColor: string }
> = {
  electronics: {
    icon: 'cellphone',
    tileColor: '#E0E7FF',
    iconColor: '#4F46E5',
  },
  furniture: {
    icon: 'sofa-outline',
    tileColor: '#DCFCE7',
    iconColor: '#16A34A',
  },
  fashion: { icon: 'hanger', tileColor: '#FCE7F3', iconColor: '#DB2777' },
  autoMoto: { icon: 'car-outline', tileColor: '#FEF3C7', iconColor: '#D97706' },
  sport: { icon: 'bike', tileColor: '#FFEDD5', iconColor: '#EA580C' },
  kids: { icon: 'baby-carriage', tileColor: '#FAE8FF', iconColor: '#C026D3' },
  animals: { icon: 'paw-outline', tileColor: '#CCFBF1', iconColor: '#0D9488' },
  realEstate: {
    icon: 'home-city-outline',
    tileColor: '#DBEAFE',
    iconColor: '#2563EB',
  },
  giveaway: {
    icon: 'gift-outline',
    tileColor: '#FFE4E6',
    iconColor: '#E11D48',
  },
};
