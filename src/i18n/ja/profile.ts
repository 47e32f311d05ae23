import type { Translations } from '@/i18n/translations';

export const profile: Translations['profile'] = {
  progress: {
    weekStreak: '連続週数',
    monthSessions: '今月の回数',
    monthMinutes: '今月（分）',
    noSession: 'ケアなし',
    today: '今日',
  },
  sessionCount: 'ケア%{count}回',
  history: {
    title: 'ケアの記録',
    seeAll: 'すべて見る',
    showAll: 'すべて表示',
    previousMonth: '前の月',
    nextMonth: '次の月',
    emptyTitle: '記録はここから',
    emptyMessage:
      'ガイドでケアすると、ここに記録が残ります。週に1回続ければ、連続週数が伸びていきます。',
    browseRoutines: 'コースを見る',
  },
  log: {
    title: '記録の詳細',
    feedback: '気分とメモ',
    clear: 'クリア',
    delete: '記録を削除',
    deleteTitle: '記録を削除しますか？',
    deleteMessage: 'このケアは記録と集計から削除されます。元に戻すことはできません。',
    deleteConfirm: '削除する',
    deleteFailed: '記録を削除できませんでした。もう一度お試しください。',
  },
  settings: {
    title: '設定',
    language: '言語',
    systemLanguage: '端末の設定に合わせる',
    voiceCues: '音声ガイド',
  },
  about: {
    title: 'このアプリについて',
    version: 'バージョン %{version}',
  },
};
