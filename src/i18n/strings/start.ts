import { bilingual } from '@/i18n/bilingual';

export const start = bilingual({
  en: {
    estimateTitle: 'Scores are estimates',
    estimate: 'They are based on menu names. Real recipes, seasoning and portions vary.',
    medicalTitle: 'Not medical advice',
    medical: 'See a doctor or another clinician about your treatment or diet.',
    privateTitle: 'No account, no tracking',
    private:
      'Your criteria and stars stay on this device. Next, Bapgil asks for your location to show places near you.',
    continue: 'Continue',
    noKeyTitle: 'This build has no data key',
    noKeyDetail:
      'Bapgil cannot load places or nutrition data without a data.go.kr service key. Set EXPO_PUBLIC_DATA_GO_KR_KEY and build the app again.',
    crashTitle: 'Something went wrong',
    crashDetail: 'Your stars and criteria are still saved.',
    restart: 'Start again',
  },
  ko: {
    estimateTitle: '점수는 추정치예요',
    estimate: '메뉴 이름을 바탕으로 계산해요. 실제 조리법, 간, 양은 가게마다 달라요.',
    medicalTitle: '의학적 조언이 아니에요',
    medical: '치료나 식단은 의사 등 의료 전문가와 상담하세요.',
    privateTitle: '가입도 추적도 없어요',
    private:
      '내 기준과 즐겨찾기는 이 기기에만 저장돼요. 다음 화면에서 주변 가게를 보여 드리기 위해 위치 권한을 요청해요.',
    continue: '계속',
    noKeyTitle: '데이터 인증키가 없는 빌드예요',
    noKeyDetail:
      '공공데이터포털(data.go.kr) 인증키가 없으면 가게와 영양 정보를 불러올 수 없어요. EXPO_PUBLIC_DATA_GO_KR_KEY를 설정하고 다시 빌드해 주세요.',
    crashTitle: '문제가 생겼어요',
    crashDetail: '즐겨찾기와 내 기준은 그대로 저장되어 있어요.',
    restart: '다시 시작',
  },
});
