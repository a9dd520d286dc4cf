import { createI18n } from '@/i18n/createI18n';

const english = createI18n('en');
const korean = createI18n('ko');

test.each([
  ['start.continue', 'Continue'],
  ['map.title', 'Map'],
  ['map.location.off', 'Location off – pan to search'],
  ['map.starredOnly', 'Starred only'],
  ['map.searchHere', 'Search this area'],
  ['map.empty', 'No listed places here.'],
  ['map.zoomIn', 'Zoom in to see every place'],
  ['map.moreMenus', 'Load more menus'],
  ['status.offline', 'Offline – showing saved data'],
  ['status.connect', 'Connect to load this area.'],
  ['place.category.restaurant', 'Restaurant'],
  ['place.category.bakery', 'Bakery'],
  ['place.category.cafe', 'Café'],
  ['place.status.noMatch', 'no nutrition match'],
  ['place.status.tooFewNutrients', 'not enough nutrition data'],
  ['place.delisted', 'No longer listed'],
  ['score.band.safe', 'safe'],
  ['score.band.moderate', 'moderate'],
  ['score.band.caution', 'caution'],
  ['score.concern.general', 'General'],
  ['score.concern.hypertension', 'Hypertension'],
  ['score.concern.diabetes', 'Diabetes'],
  ['score.notScored', 'Not scored'],
  ['score.how', 'How is this scored?'],
  ['criteria.title', 'My Criteria'],
  ['method.title', 'Method & Sources'],
  ['settings.title', 'Settings'],
  ['travel.title', 'Travel'],
  ['travel.tab.sight', 'Sights'],
  ['travel.tab.culture', 'Culture'],
  ['travel.tab.festival', 'Festivals'],
  ['travel.none.festival', 'No festivals running now.'],
  ['travel.noRestaurants', 'No listed restaurants within walking distance.'],
  ['access.notVerified', 'As provided by the source; not verified.'],
  ['starred.title', 'Starred'],
  ['starred.empty', 'Tap ☆ on a place to keep it here.'],
])('%s is %j in English', (key, expected) => {
  expect(english.t(key)).toBe(expected);
});

test.each([
  ['common.appName', '밥길'],
  ['score.band.safe', '안심'],
  ['score.band.moderate', '보통'],
  ['score.band.caution', '주의'],
])('%s is %j in Korean', (key, expected) => {
  expect(korean.t(key)).toBe(expected);
});
