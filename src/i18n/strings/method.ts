import { bilingual } from '@/i18n/bilingual';

export const method = bilingual({
  en: {
    title: 'Method & Sources',
    disclaimerTitle: 'Scores are estimates, not medical advice',
    disclaimer:
      'They are based on menu names, and real recipes, seasoning and portions vary. Consult a medical professional about treatment or diet.',
    referenceTitle: 'Reference for one meal',
    reference: 'One meal is 1/{{meals}} of the daily reference value.',
    referenceValues: '{{meal}} a meal · {{day}} a day',
    formulaTitle: 'The formula',
    ratio:
      'For each nutrient, r is the amount in one portion ÷ the reference for one meal. It gives a sub-score:',
    between: 'In between',
    average:
      'A dish scores Σ(weight × sub-score) ÷ Σ weight, rounded, over the nutrients that are known. With fewer than {{least}} known it has no score.',
    median: 'A place scores the median of its scored dishes. With none, it is grey and not scored.',
    weightsTitle: 'Weights',
    allWeighOne: 'All weigh 1',
    oneWeighsMore: '{{nutrient}} {{weight}}, the others 1',
    lowest:
      'A concern that you turn on replaces General. With both on, each is scored separately and the lowest is shown.',
    bandsTitle: 'Bands',
    flagsTitle: 'Flags beside a score',
    flags:
      'An average can hide one very high nutrient, so a nutrient is flagged from r = {{any}}, and the one that your concern weights from r = {{weighted}} or when it is unknown. A place carries the flags of its median dish.',
    snacks:
      'Drinks and sweets look good against a whole meal, so they are marked as snacks and their sugars are flagged from r = {{snackSugars}}.',
    menusTitle: 'Where menus come from',
    menus:
      'A registered menu is the one filed with the tourism service or a city, usually a few signature dishes. Without one, a chain’s branch gets the menu that the chain published in the nutrition table. “3 of 5 dishes scored” tells how much a place’s score rests on.',
    hints:
      'Most shops have neither. If the name on the sign includes a dish, its typical score is shown as a hint. The place stays unscored and is left out of counts and rankings.',
    matchingTitle: 'Matching a dish',
    matching:
      'On your device, each menu name is cleared of spaces, sizes and brackets, then looked up by exact name, and then by the longest food name that it ends in. “Same dish” means the table lists it. “Similar dish” means a close relative stands in. A doubtful name gets no match.',
    rows: 'Where the table has several rows for a food, an analysed restaurant dish is preferred, then home cooking, then recipes that were calculated. Soups measured before salting are passed over.',
    portionsTitle: 'Portions',
    portions:
      'Amounts are converted to one portion. A single portion stated in the table is used as it is. Where the weight is missing, school-sized or meant for sharing, a typical one is assumed (1 ml counts as 1 g):',
    portionKind: {
      soup: 'Soup',
      stew: 'Stew',
      noodles: 'Noodles',
      pasta: 'Pasta',
      riceBowl: 'Rice bowl',
      riceRoll: 'Gimbap, sushi',
      plainRice: 'Plain rice',
      grill: 'Grill',
      braise: 'Braised dish',
      plate: 'Other plate',
      friedChicken: 'Fried chicken',
      pizza: 'Pizza',
      sandwich: 'Burger, sandwich',
      sideDish: 'Side dish',
      bread: 'Bread',
      cake: 'Cake',
      biscuit: 'Biscuit',
      iceCream: 'Ice cream',
      shavedIce: 'Shaved ice',
      drink: 'Drink',
    },
    leftOutTitle: 'What the score leaves out',
    leftOut:
      'Side dishes and rice served with a dish, and salt added at the table. Starch, even under Diabetes, where only sugars count. Allergens and hygiene.',
  },
  ko: {
    title: '계산 방법과 출처',
    disclaimerTitle: '점수는 추정치이며 의학적 조언이 아니에요',
    disclaimer:
      '메뉴 이름을 바탕으로 계산하며, 실제 조리법과 간, 양은 가게마다 달라요. 치료나 식단은 의료 전문가와 상담하세요.',
    referenceTitle: '한 끼 기준',
    reference: '한 끼 기준은 1일 영양성분 기준치의 1/{{meals}}이에요.',
    referenceValues: '한 끼 {{meal}} · 하루 {{day}}',
    formulaTitle: '계산식',
    ratio: '영양성분마다 1인분의 양 ÷ 한 끼 기준을 r이라 하고, r로 항목 점수를 정해요.',
    between: '그 사이',
    average:
      '메뉴 점수는 값이 있는 영양성분의 Σ(가중치 × 항목 점수) ÷ Σ 가중치를 반올림한 값이에요. 값이 있는 성분이 {{least}}개보다 적으면 점수를 매기지 않아요.',
    median:
      '가게 점수는 점수가 있는 메뉴의 중앙값이에요. 하나도 없으면 회색으로 표시하고 점수를 매기지 않아요.',
    weightsTitle: '가중치',
    allWeighOne: '모두 1',
    oneWeighsMore: '{{nutrient}} {{weight}}, 나머지 1',
    lowest: '켠 기준이 일반 기준을 대신해요. 둘 다 켜면 따로 계산해 더 낮은 점수를 보여 드려요.',
    bandsTitle: '등급',
    flagsTitle: '점수 옆의 표시',
    flags:
      '평균은 유난히 높은 성분 하나를 가릴 수 있어요. 그래서 r이 {{any}} 이상인 성분을 표시하고, 내 기준이 중시하는 성분은 r이 {{weighted}} 이상이거나 값이 없을 때 표시해요. 가게에는 메뉴 중앙값을 기준으로 표시해요.',
    snacks:
      '음료와 디저트는 한 끼 기준에 견주면 좋아 보이기 쉬워요. 그래서 간식이라고 밝히고, 당류는 r이 {{snackSugars}} 이상이면 표시해요.',
    menusTitle: '메뉴의 출처',
    menus:
      '등록된 메뉴는 관광 정보나 지자체에 올라온 메뉴로, 보통 대표 메뉴 몇 가지예요. 등록된 메뉴가 없는 프랜차이즈 매장에는 본사가 영양성분표에 공개한 메뉴를 써요. “메뉴 5개 중 3개 평가”는 가게 점수의 근거가 얼마나 되는지 알려 줘요.',
    hints:
      '대부분의 가게에는 둘 다 없어요. 상호에 음식 이름이 있으면 그 음식의 일반적인 점수를 참고로 보여 드려요. 가게에는 점수를 매기지 않고 개수와 순위에서도 빼요.',
    matchingTitle: '메뉴와 식품 연결',
    matching:
      '기기 안에서 메뉴 이름의 띄어쓰기, 크기, 괄호를 정리한 뒤 같은 이름을 먼저 찾고, 없으면 이름 끝에 들어 있는 가장 긴 식품 이름을 찾아요. “같은 음식”은 표에 있는 음식, “비슷한 음식”은 가까운 음식으로 대신했다는 뜻이에요. 확실하지 않으면 연결하지 않아요.',
    rows: '한 음식에 자료가 여럿이면 외식 분석값, 가정식 분석값, 재료 기반 산출값 순으로 골라요. 간을 하기 전에 측정한 국물 자료는 쓰지 않아요.',
    portionsTitle: '1인분',
    portions:
      '모든 값은 1인분으로 환산해요. 표에 적힌 1인분은 그대로 써요. 중량이 없거나 급식 분량이거나 여럿이 나눠 먹는 양이면 아래의 일반적인 양을 가정해요(1ml는 1g으로 계산).',
    portionKind: {
      soup: '국·탕',
      stew: '찌개',
      noodles: '면',
      pasta: '파스타',
      riceBowl: '덮밥·비빔밥',
      riceRoll: '김밥·초밥',
      plainRice: '공깃밥',
      grill: '구이',
      braise: '찜·조림',
      plate: '그 밖의 요리',
      friedChicken: '치킨',
      pizza: '피자',
      sandwich: '버거·샌드위치',
      sideDish: '반찬',
      bread: '빵',
      cake: '케이크',
      biscuit: '과자',
      iceCream: '아이스크림',
      shavedIce: '빙수',
      drink: '음료',
    },
    leftOutTitle: '점수에 들어가지 않는 것',
    leftOut:
      '함께 나오는 반찬과 밥, 식탁에서 넣는 소금은 빠져요. 당뇨 기준에서도 당류만 보고 전분은 보지 않아요. 알레르기 유발 성분과 위생도 반영하지 않아요.',
  },
});
