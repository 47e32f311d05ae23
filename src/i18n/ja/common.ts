import type { Translations } from '@/i18n/translations';

export const common: Translations['common'] = {
  appName: 'Jadeline',
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  continue: '続ける',
  done: '完了',
  notNow: 'あとで',
  openSettings: '設定を開く',
  retry: '再試行',
  save: '保存',
  saveFailed: '保存できませんでした。端末の空き容量を増やして、もう一度お試しください。',
  tabs: { Routines: 'コース', Acupoints: 'ツボ', Favorites: 'お気に入り', Profile: 'マイページ' },
  dateFormats: {
    monthDay: 'M月D日',
    date: 'YYYY年M月D日',
    fullDate: 'YYYY年M月D日 dddd',
    weekday: 'dd',
    month: 'YYYY年M月',
    time: 'H:mm',
  },
  welcome: {
    tagline: '動かし方が、自分の顔の上に見える。',
    disclaimerTitle: '医学的助言ではありません',
    disclaimerBody:
      '痛みを感じたら中止してください。注入施術のあとや肌トラブルがあるときは、医師にご相談ください。',
    privacyTitle: '顔の映像は端末の中だけ',
    privacyBody: '録画も送信もしません。',
    accept: '確認しました',
    readDisclaimer: '免責事項の全文を読む',
  },
  failures: {
    storage: {
      title: 'データを読み込めません',
      message: 'データは消えていません。端末の空き容量を確認して、もう一度お試しください。',
    },
    render: {
      title: '問題が発生しました',
      message: '記録とお気に入りは残っています。「再試行」でJadelineを開き直してください。',
    },
  },
};
