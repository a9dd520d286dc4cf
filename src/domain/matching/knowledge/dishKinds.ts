import type { PortionKind } from '../portions';
import type { Course } from '../types';
import type { Words } from '../words';

export interface DishKind {
  portion: PortionKind;
  /** `byIngredient` is a meal with meat or seafood in its name, and otherwise a side. */
  course: Course | 'byIngredient';
}

/** By the end of a row's name, or of a chain product's family. The longest ending wins. */
export const KINDS_BY_ENDING: readonly [PortionKind, DishKind['course'], Words][] = [
  [
    'soup',
    'meal',
    '국밥 짬뽕밥 묵밥 감자탕 마라탕 매운탕 해물탕 해신탕 꽃게탕 대구탕 오리탕 추어탕 지리',
  ],
  ['soup', 'meal', '샤브샤브 훠궈'],
  ['stew', 'meal', '백숙 찜닭 미역국 북어국 재첩국'],
  [
    'stew',
    'side',
    '된장국 냉국 콩나물국 계란국 계란탕 무국 배추국 김치국 어묵탕 어묵국 조개탕 홍합탕',
  ],
  ['riceBowl', 'side', '누룽지 돌솥밥'],
  ['pasta', 'meal', '파스타 팟타이 분짜 우동볶음 볶음우동 리조또 메밀소바 메밀국수'],
  ['riceRoll', 'meal', '김밥 초밥 연어롤 튀김롤 캘리포니아롤'],
  [
    'plainRice',
    'side',
    '쌀밥 잡곡밥 현미밥 흑미밥 보리밥 콩밥 찰밥 오곡밥 귀리밥 기장밥 수수밥 차조밥',
  ],
  ['plainRice', 'side', '팥밥 율무밥 연잎밥 주먹밥'],
  ['grill', 'meal', '수육 족발 머리고기 동파육'],
  ['braise', 'meal', '닭갈비 떡볶이 라볶이 쫄볶이 김치찜 순대볶음 버섯소불고기'],
  ['friedChicken', 'meal', '닭튀김 닭다리튀김 닭강정'],
  ['plate', 'meal', '만두 월남쌈 가스 탕수육 깐풍기 라조기 난자완스 유산슬 팔보채 양장피 마파두부'],
  ['plate', 'meal', '모둠회 게장 순대 두부김치 고추잡채'],
  [
    'plate',
    'side',
    '육회 회무침 홍어무침 골뱅이무침 묵무침 계란찜 잡채 스프 전병 미소된장국 번데기탕',
  ],
  ['plate', 'side', '새우튀김 오징어튀김 꼬막무침 두부조림 껍데기구이'],
  ['plate', 'byIngredient', '샐러드'],
  ['noodles', 'meal', '물회'],
  ['pizza', 'meal', '피자'],
  ['sandwich', 'meal', '버거 샌드위치 또띠아'],
  ['sandwich', 'side', '핫도그'],
  ['sandwich', 'sweet', '토스트 허니브레드 와플 핫케이크'],
  ['sideDish', 'side', '치즈볼 치즈스틱 삼각김밥 꼬치구이 떡강정 김구이 장조림 치즈'],
  ['sideDish', 'side', '강된장 계란후라이 계란말이'],
  ['sideDish', 'meal', '굴비구이'],
  ['cake', 'sweet', '케이크'],
  [
    'biscuit',
    'sweet',
    '마카롱 다쿠아즈 비스킷 쿠키 약과 유과 산자 다식 매작과 초코 캔디 젤리 팝콘',
  ],
  ['shavedIce', 'sweet', '빙수'],
  ['drink', 'drink', '쉐이크 우유 액상'],
];

/** For every other row, by the table's food group. */
export const KINDS_BY_GROUP: Readonly<Record<string, DishKind>> = {
  밥류: { portion: 'riceBowl', course: 'meal' },
  '죽 및 스프류': { portion: 'riceBowl', course: 'meal' },
  '면 및 만두류': { portion: 'noodles', course: 'meal' },
  '국 및 탕류': { portion: 'soup', course: 'meal' },
  '찌개 및 전골류': { portion: 'stew', course: 'meal' },
  구이류: { portion: 'grill', course: 'byIngredient' },
  찜류: { portion: 'braise', course: 'byIngredient' },
  조림류: { portion: 'braise', course: 'byIngredient' },
  볶음류: { portion: 'plate', course: 'byIngredient' },
  튀김류: { portion: 'plate', course: 'byIngredient' },
  '전·적 및 부침류': { portion: 'plate', course: 'side' },
  '생채·무침류': { portion: 'sideDish', course: 'side' },
  '나물·숙채류': { portion: 'sideDish', course: 'side' },
  김치류: { portion: 'sideDish', course: 'side' },
  젓갈류: { portion: 'sideDish', course: 'side' },
  '장아찌·절임류': { portion: 'sideDish', course: 'side' },
  '장류, 양념류': { portion: 'sideDish', course: 'side' },
  '수·조·어·육류': { portion: 'sideDish', course: 'side' },
  '곡류, 서류 제품': { portion: 'sideDish', course: 'side' },
  '채소, 해조류': { portion: 'sideDish', course: 'side' },
  과일류: { portion: 'sideDish', course: 'sweet' },
  '두류, 견과 및 종실류': { portion: 'biscuit', course: 'sweet' },
  '빵 및 과자류': { portion: 'bread', course: 'sweet' },
  '유제품류 및 빙과류': { portion: 'iceCream', course: 'sweet' },
  '음료 및 차류': { portion: 'drink', course: 'drink' },
};

/** Soups that diners salt for themselves, and dishes whose salt is in a dip or sauce beside them. */
export const SALTED_AT_TABLE: Words = `
  설렁탕 곰탕 사골국 도가니탕 삼계탕 백숙 순대국 돼지국밥 돼지머리국밥 콩국수
  소고기수육 머리고기 오겹살 갈매기살 차돌박이 막창구이 대창구이 곤드레밥 돌솥밥 보리밥
  고기만두 안심스테이크 등심스테이크 장어구이 장어소금구이 샤브샤브 팥죽`;

/** The score knows nothing of alcohol, so it would flatter these. */
export const ALCOHOL: Words = `
  맥주 소주 막걸리 동동주 와인 하이볼 칵테일 위스키 보드카 사케 샹그리아 뱅쇼 모히또 깔루아`;
