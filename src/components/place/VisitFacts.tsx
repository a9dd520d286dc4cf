import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Tent from 'lucide-react-native/icons/tent';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Facts';

const FACTS = [
  { field: 'venueText', icon: Tent, label: 'travel.venue' },
  { field: 'addressText', icon: MapPin, label: 'common.address' },
  { field: 'hours', icon: Clock, label: 'common.hours' },
  { field: 'closedDays', icon: CalendarOff, label: 'common.closedDays' },
  { field: 'price', icon: Ticket, label: 'travel.price' },
  { field: 'phone', icon: Phone, label: 'common.phone' },
] as const;

export type Facts = Partial<Record<(typeof FACTS)[number]['field'], string | null>>;

/** Whichever of these the source has. */
export function VisitFacts({ facts }: { facts: Facts }): ReactElement | null {
  const { t } = useTranslation();
  if (!FACTS.some(({ field }) => facts[field])) return null;
  return (
    <Card>
      {FACTS.map(({ field, icon, label }) => (
        <Fact key={field} icon={icon} label={t(label)} text={facts[field]} />
      ))}
    </Card>
  );
}
