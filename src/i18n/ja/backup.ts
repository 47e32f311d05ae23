import type { Translations } from '@/i18n/translations';

export const backup: Translations['backup'] = {
  title: 'バックアップ',
  heading: '大切な記録を手もとに',
  introduction: 'ケアの記録とお気に入りは、この端末の中だけに保存されています。',
  sessionCount: '記録%{count}件',
  favoriteCount: 'お気に入り%{count}件',
  bothCounts: '%{sessions}と%{favorites}',
  purchasesNote:
    '購入内容はバックアップに含まれません。新しい端末では「購入を復元」をご利用ください。',
  export: {
    title: 'コピーを保存する',
    body: '%{entries}を1つのファイルにします。メモも含まれるため、保管場所にご注意ください。',
    emptyBody: '保存する内容がまだありません。まずはケアをするか、お気に入りを追加しましょう。',
    action: '書き出す',
    failed: '書き出せませんでした。端末の空き容量を確認して、もう一度お試しください。',
  },
  import: {
    title: 'バックアップを読み込む',
    body: '追加される内容を先に確認できます。端末のデータは上書きされません。',
    action: 'ファイルを選ぶ',
    confirm: '読み込む',
    succeeded: '読み込み完了',
    added: '%{entries}を\n追加しました。',
    failed: '読み込めませんでした。データは失われていません。空き容量を増やしてお試しください。',
  },
  preview: {
    title: '読み込む内容の確認',
    nothingNewTitle: '追加はありません',
    exportedOn: '%{date}のバックアップ',
    newSessions: '新しい記録%{count}件',
    dateRange: '%{firstDate}から\n%{lastDate}まで',
    newFavorites: '新しいお気に入り%{count}件',
    existing: '端末にある%{entries}は、そのまま残ります。',
    overLimit: 'お気に入りは%{limit}件までのため、%{count}件は読み込みの対象外です。',
    purchasesUnconfirmed:
      '購入内容を確認できませんでした。お気に入りが無制限の方は、インターネットに接続して、もう一度このファイルを読み込んでください。',
  },
  entries: { sessionLogs: '%{number}件目の記録', favorites: '%{number}件目のお気に入り' },
  rejectionTitle: '読み込めません',
  rejection: '%{cause}端末のデータは変更されていません。',
  errors: {
    unreadable: 'ファイルを開けませんでした。端末に保存してから、もう一度選んでください。',
    tooLarge: 'ファイルが上限の%{maxSizeMb}MBを超えています。別のファイルを選んでください。',
    empty: 'ファイルが空です。もう一度書き出してください。',
    notBackup:
      'Jadelineのバックアップではありません。名前が「jadeline-backup」で始まるファイルを選んでください。',
    damaged:
      'バックアップが途中で切れているか、破損しています。書き出しかコピーをやり直してください。',
    newerVersion:
      '新しいバージョンのJadelineで作られたバックアップです。アプリをアップデートしてからお試しください。',
    invalidExportDate:
      'バックアップの作成日がないか、正しくありません。もう一度書き出してください。',
    duplicateId: 'バックアップの%{entry}が重複しています。もう一度書き出してください。',
    unknownScenario:
      'バックアップの%{entry}は、このバージョンにないコースのものです。アプリをアップデートしてからお試しください。',
    unknownAcupoint:
      'バックアップの%{entry}は、このバージョンにないツボです。アプリをアップデートしてからお試しください。',
    invalidDate: 'バックアップの%{entry}は、日付が正しくありません。もう一度書き出してください。',
    invalidNote:
      'バックアップの%{entry}は、メモが%{maxNoteLength}文字を超えています。もう一度書き出してください。',
    invalidValue:
      'バックアップの%{entry}は、「%{fieldName}」がないか、正しくありません。もう一度書き出してください。',
  },
};
