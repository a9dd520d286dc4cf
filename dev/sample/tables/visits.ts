export const EATERY_HOURS = [
  { hours: '11:00~21:00<br>준비시간 15:00~17:00', closedDays: '매주 일요일' },
  { hours: '10:30~22:00 (마지막 주문 21:20)', closedDays: '연중무휴' },
  { hours: '- 평일 08:00~20:00<br />- 주말 10:00~18:00', closedDays: '설·추석 당일' },
];

export const LANDMARK_HOURS = {
  sight: { hours: '09:00~18:00 (예시)<br>입장 마감 17:00', closedDays: '연중무휴 (예시)' },
  culture: { hours: '10:00~18:00 (예시)', closedDays: '매주 월요일 (예시)' },
};

/** Invented text about a real place could mislead, so every field begins with this. */
export const SAMPLE_MARK = '[예시 Sample]';

export const ACCESSIBILITY: Record<string, string>[] = [
  {
    parking: '정문 옆에 장애인 주차 구역 4면이 있음_무장애 편의시설',
    route: '입구까지 완만한 경사로로 이어짐<br/>안마당 일부는 돌바닥이라 고르지 않음',
    wheelchair: '안내소에서 3대를 빌려줌',
    exit: '정문에 문턱이 없음',
    restroom: '안내소 뒤편에 장애인 화장실이 있음',
    braileblock: '입구에서 안내소까지 점자블록이 깔려 있음_시각장애인 편의시설',
    audioguide: '음성 안내기를 빌려줌',
  },
  {
    publictransport: '가까운 정류장에서 약 200m, 저상버스가 다님',
    exit: '정면에 계단 5칸이 있고 경사로는 오른쪽 옆문에 있음',
    helpdog: '보조견과 함께 들어갈 수 있음',
  },
  {
    exit: '자동문이며 폭은 약 90cm임',
    elevator: '점자 버튼이 달린 승강기 1대가 있음',
    restroom: '화장실 앞에 10cm 높이의 턱이 있음',
    babysparechair: '유아용 의자 2개가 있음',
  },
];
