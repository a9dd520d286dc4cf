import { buildMatcher } from '@/domain/matching/buildMatcher';

export const RICE = '밥류';
export const NOODLES = '면 및 만두류';
export const SOUPS = '국 및 탕류';
export const STEWS = '찌개 및 전골류';
export const GRILLS = '구이류';
export const BRAISES = '찜류';
export const FRIED = '튀김류';
export const BAKED = '빵 및 과자류';
export const DRINKS = '음료 및 차류';

let lastId = 0;

/** An invented row with 200 kcal and 400 mg of sodium per 100 g, unless told otherwise. */
export function row(foodName, group, servingG, fields = {}) {
  return {
    id: `row-${++lastId}`,
    foodName,
    group,
    servingG,
    energyKcal: servingG * 2,
    sodiumMg: servingG * 4,
    sugarsG: 4,
    satFatG: 2,
    cholesterolMg: 30,
    carbsG: 20,
    origin: 'restaurantAnalysed',
    brand: null,
    ...fields,
  };
}

export function chainRow(brand, foodName, group, servingG, fields = {}) {
  return row(foodName, group, servingG, { origin: 'chain', brand, cholesterolMg: null, ...fields });
}

export const matcherOf = (rows) => buildMatcher(rows, async () => {});

const rows = (group, servingG, names) => names.split(' ').map((name) => row(name, group, servingG));

export const TABLE = [
  ...rows(RICE, 700, '국밥 국밥_순대국밥 국밥_돼지고기'),
  ...rows(RICE, 300, '누룽지 보리밥 영양돌솥밥 김밥 김밥_돈가스 비빔밥 덮밥_낙지 카레라이스'),
  ...rows(
    NOODLES,
    700,
    '국수 칼국수 칼국수_바지락 자장면 라면 냉면_물냉면 냉면_비빔냉면 밀면_물밀면',
  ),
  ...rows(NOODLES, 400, '스파게티_크림소스 스파게티_오일소스'),
  ...rows(SOUPS, 600, '갈비탕 닭백숙 소탕 오징어국'),
  ...rows(STEWS, 400, '김치찌개 된장찌개 오리백숙'),
  ...rows(GRILLS, 200, '삼겹살구이 소등심구이 갈비구이_소고기 갈비구이_돼지고기 소불고기 닭구이'),
  ...rows(GRILLS, 200, '고등어구이 버섯구이'),
  ...rows(BRAISES, 300, '순대 복찜 달걀찜'),
  ...rows('볶음류', 300, '닭볶음(닭갈비) 돼지고기볶음(제육볶음)'),
  ...rows('조림류', 300, '갈치조림_무'),
  ...rows(FRIED, 250, '돈가스 닭튀김 감자튀김'),
  ...rows('전·적 및 부침류', 200, '파전 김치전'),
  ...rows('젓갈류', 200, '게장_간장'),
  ...rows('수·조·어·육류', 150, '육회 모듬회'),
  ...rows('생채·무침류', 150, '샐러드_채소 샐러드_닭가슴살'),
  ...rows('김치류', 50, '보쌈김치'),
  ...rows(BAKED, 200, '햄버거 빙떡(메밀전병) 피자_콤비네이션피자 베이글 케이크_치즈케이크'),
  ...rows(DRINKS, 350, '커피_아메리카노 카페라떼 카페모카'),
  chainRow('구름커피', '커피_바닐라 라떼 핫(HOT) (R)', DRINKS, 350),
  chainRow('구름커피', '에이드_레몬 에이드', DRINKS, 400),
  chainRow('구름커피', '홍차_얼그레이 핫(HOT)', DRINKS, 350),
  chainRow('구름커피', '유자차_유자차 핫(HOT)', DRINKS, 350),
  chainRow('구름커피', '초콜릿_아몬드 초콜릿', BAKED, 40),
  chainRow('꼬꼬닭집', '닭튀김_후라이드 치킨', FRIED, 100),
  chainRow('꼬꼬닭집', '샐러드_샐러드', '생채·무침류', 80),
];
