/** The source's 28 topics, in the order in which they are shown. */
export const ACCESSIBILITY_TOPICS = [
  'parking',
  'approach',
  'publicTransport',
  'ticketOffice',
  'leaflets',
  'wheelchairLoan',
  'entrance',
  'lift',
  'toilet',
  'seating',
  'guestRoom',
  'mobilityOther',
  'tactilePaving',
  'assistanceDogs',
  'staffGuide',
  'audioGuide',
  'largePrint',
  'braille',
  'wayfinding',
  'visionOther',
  'signLanguage',
  'captions',
  'hearingGuestRoom',
  'hearingOther',
  'pushchairLoan',
  'nursingRoom',
  'highChair',
  'infantsOther',
] as const;
export type AccessibilityTopic = (typeof ACCESSIBILITY_TOPICS)[number];

/** The text is the source's, word for word. It may describe an obstacle. */
export interface AccessibilityNote {
  topic: AccessibilityTopic;
  text: string;
}
