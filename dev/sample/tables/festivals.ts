import type { RegionCode } from '@/domain/geo/regions';

type Festival = [name: string, firstDay: number, lastDay: number, description: string];

/** Every region holds these at its own landmarks. Days count from today. */
export const FESTIVALS: Festival[] = [
  ['달빛 등불 축제', -2, 4, '해가 지면 길을 따라 등불을 밝히고 작은 음악회를 연다.'],
  ['골목 맛 잔치', -3, 0, '동네 식당들이 한 접시씩 들고 나와 장터를 차린다.'],
  ['열린 공예 마당', -75, 40, '공방들이 돌아가며 그릇과 나무 살림을 선보인다.'],
  ['옛이야기 한마당', -12, -7, '마을에 전해 오는 이야기를 인형극으로 들려준다.'],
  ['바람개비 놀이터', 14, 17, '어린이들이 만든 바람개비로 마당을 채운다.'],
];

/** Has only the festivals that are over or still to come. */
export const QUIET_REGION: RegionCode = 'sejong';
