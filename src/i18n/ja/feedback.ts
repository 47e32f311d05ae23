import type { Translations } from '@/i18n/translations';

export const feedback: Translations['feedback'] = {
  completedTitle: 'ケア完了',
  endedEarlyTitle: '途中で終了しました',
  summary: { duration: '時間', steps: 'ステップ' },
  question: '気分は？',
  feelings: {
    1: '不快感があった',
    2: '少し違和感があった',
    3: 'ふつう',
    4: 'リラックスできた',
    5: 'とてもリラックスできた',
  },
  note: {
    label: 'メモ',
    placeholder: 'メモを追加（任意）',
    tooLong: '文字数が多すぎます。',
  },
  skip: 'スキップ',
  leaveWithoutSaving: '保存せずに閉じる',
  discard: {
    title: '入力内容を破棄しますか？',
    body: '気分とメモの変更は保存されません。',
    confirm: '破棄',
    cancel: '編集を続ける',
  },
};
