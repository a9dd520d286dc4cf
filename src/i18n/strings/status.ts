import { bilingual } from '@/i18n/bilingual';

export const status = bilingual({
  en: {
    offline: 'Offline – showing saved data',
    connect: 'Connect to load this area.',
    partlySaved: 'Only part of this is saved. Connect to load the rest.',
    tableUnfinished: 'The nutrition table is not fully downloaded',
    tilesLate: 'The map background has not loaded.',
    downloading: 'Downloading the nutrition table',
    mayChange: 'Scores may still change.',
    refreshing: 'Updating the nutrition table',
    failure: {
      network: 'The data service could not be reached.',
      slow: 'The data service is slow to answer.',
      quota: 'Today’s limit on the data service has been reached.',
      busy: 'The data service is busy right now.',
      keyRefused: 'The data service refused the app’s key.',
      rejected: 'The data service did not accept the request.',
      server: 'The data service has a fault.',
      unreadable: 'The reply could not be read. A Wi-Fi sign-in page can cause this.',
      incomplete: 'The data service sent only part of the list.',
      tooLarge: 'The data service sent more than the app can take.',
    },
    storage: {
      starsUnreadable: 'Some of your stars could not be read. They have not been changed.',
      starsDamaged:
        'Some of your stars are damaged and cannot be shown. They have not been changed.',
      criteriaUnreadable:
        'Your saved criteria or settings could not be read, so changes last only until the app closes.',
      criteriaDamaged:
        'Your saved criteria or settings are damaged, so changes last only until the app closes.',
      saveFailed: 'Your last change could not be saved. Free some space on this device.',
    },
    review: 'Review',
  },
  ko: {
    offline: '오프라인 – 저장된 데이터를 표시해요',
    connect: '이 지역을 불러오려면 인터넷에 연결하세요.',
    partlySaved: '일부만 저장되어 있어요. 연결하면 나머지를 불러와요.',
    tableUnfinished: '영양성분표를 아직 다 내려받지 못했어요',
    tilesLate: '배경 지도를 불러오지 못했어요.',
    downloading: '영양성분표를 내려받는 중',
    mayChange: '점수가 아직 바뀔 수 있어요.',
    refreshing: '영양성분표를 업데이트하는 중',
    failure: {
      network: '데이터 서비스에 연결하지 못했어요.',
      slow: '데이터 서비스의 응답이 느려요.',
      quota: '오늘의 데이터 서비스 이용 한도에 도달했어요.',
      busy: '지금 데이터 서비스에 요청이 많아요.',
      keyRefused: '데이터 서비스가 앱의 인증키를 거부했어요.',
      rejected: '데이터 서비스가 요청을 받지 않았어요.',
      server: '데이터 서비스에 오류가 있어요.',
      unreadable: '응답을 읽을 수 없어요. 와이파이 로그인 화면 때문일 수 있어요.',
      incomplete: '데이터 서비스가 목록의 일부만 보냈어요.',
      tooLarge: '데이터 서비스의 응답이 앱의 한도를 넘었어요.',
    },
    storage: {
      starsUnreadable: '일부 즐겨찾기를 읽지 못했어요. 저장된 내용은 그대로 두었어요.',
      starsDamaged: '일부 즐겨찾기가 손상되어 표시할 수 없어요. 저장된 내용은 그대로 두었어요.',
      criteriaUnreadable:
        '저장된 내 기준이나 설정을 읽지 못했어요. 바꾼 내용은 앱을 닫을 때까지만 적용돼요.',
      criteriaDamaged:
        '저장된 내 기준이나 설정이 손상되었어요. 바꾼 내용은 앱을 닫을 때까지만 적용돼요.',
      saveFailed: '방금 바꾼 내용을 저장하지 못했어요. 기기의 저장 공간을 확보해 주세요.',
    },
    review: '확인하기',
  },
});
