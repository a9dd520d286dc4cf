import {
  ACCESSIBILITY_TOPICS,
  type AccessibilityNote,
  type AccessibilityTopic,
} from '@/domain/travel/accessibility';

import { textParser } from './detailRows';

const parseTopics = textParser<AccessibilityTopic>({
  parking: 'parking',
  approach: 'route',
  publicTransport: 'publictransport',
  ticketOffice: 'ticketoffice',
  leaflets: 'promotion',
  wheelchairLoan: 'wheelchair',
  entrance: 'exit',
  lift: 'elevator',
  toilet: 'restroom',
  seating: 'auditorium',
  guestRoom: 'room',
  mobilityOther: 'handicapetc',
  tactilePaving: 'braileblock',
  assistanceDogs: 'helpdog',
  staffGuide: 'guidehuman',
  audioGuide: 'audioguide',
  largePrint: 'bigprint',
  braille: 'brailepromotion',
  wayfinding: 'guidesystem',
  visionOther: 'blindhandicapetc',
  signLanguage: 'signguide',
  captions: 'videoguide',
  hearingGuestRoom: 'hearingroom',
  hearingOther: 'hearinghandicapetc',
  pushchairLoan: 'stroller',
  nursingRoom: 'lactationroom',
  highChair: 'babysparechair',
  infantsOther: 'infantsfamilyetc',
});

/** The filled fields, in the order in which they are shown. Null for a damaged row. */
export function parseAccessibilityRow(row: unknown): AccessibilityNote[] | null {
  const texts = parseTopics(row);
  if (!texts) return null;
  return ACCESSIBILITY_TOPICS.flatMap((topic) => {
    const text = texts[topic];
    return text === null ? [] : [{ topic, text }];
  });
}
