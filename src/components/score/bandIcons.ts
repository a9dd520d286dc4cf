import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Band } from '@/domain/scoring/constants';

/** The same shapes as the pins. */
export const BAND_ICONS: Record<Band, LucideIcon> = {
  safe: CircleCheck,
  moderate: SquareMinus,
  caution: TriangleAlert,
};
