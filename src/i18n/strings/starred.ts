import { bilingual } from '@/i18n/bilingual';

export const starred = bilingual({
  en: {
    title: 'Starred',
    empty: 'Tap ☆ on a place to keep it here.',
    emptyDetail: 'Starred places open without a connection.',
    swipeHint: 'Swipe a place to the left to remove it.',
    remove: 'Remove',
    removed: 'Removed {{name}}',
    undo: 'Undo',
  },
  ko: {
    title: '즐겨찾기',
    empty: '가게에서 ☆를 누르면 여기에 보관돼요.',
    emptyDetail: '즐겨찾기한 가게는 인터넷 없이도 열려요.',
    swipeHint: '왼쪽으로 밀면 삭제할 수 있어요.',
    remove: '삭제',
    removed: '{{name}} 삭제됨',
    undo: '실행 취소',
  },
});
