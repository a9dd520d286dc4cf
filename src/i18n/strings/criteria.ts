import { bilingual } from '@/i18n/bilingual';

export const criteria = bilingual({
  en: {
    title: 'My Criteria',
    intro: 'Choose what matters to you. Every score changes at once.',
    general: 'All five nutrients weigh the same. Always on as the baseline.',
    hypertension: 'Sodium weighs {{weight}} times as much.',
    diabetes: 'Sugars weigh {{weight}} times as much.',
    goodToKnow: 'Good to know',
    replacesTitle: 'A concern replaces General',
    replaces:
      'So it can raise a score too: a salty stew with little sugar scores higher under Diabetes. With both on, the lower score is shown.',
    privateTitle: 'Your choices stay on this device',
    private: 'They are never sent anywhere.',
  },
  ko: {
    title: '내 기준',
    intro: '나에게 중요한 기준을 고르세요. 모든 점수가 바로 바뀌어요.',
    general: '다섯 가지 영양성분을 똑같이 반영해요. 기본 기준이라 항상 켜져 있어요.',
    hypertension: '나트륨을 {{weight}}배로 반영해요.',
    diabetes: '당류를 {{weight}}배로 반영해요.',
    goodToKnow: '알아 두세요',
    replacesTitle: '고른 기준이 일반 기준을 대신해요',
    replaces:
      '그래서 점수가 오를 수도 있어요. 짜지만 당이 적은 찌개는 당뇨 기준에서 더 높게 나와요. 둘 다 켜면 더 낮은 점수를 보여 드려요.',
    privateTitle: '선택은 이 기기에만 저장돼요',
    private: '어디로도 전송하지 않아요.',
  },
});
