import type { Translations } from '@/i18n/translations';

export const subscription: Translations['subscription'] = {
  productName: 'Jadelineガイド',
  headlines: {
    guided: '動かし方が、\n自分の顔の上に見える',
    fullMap: 'すべてのツボが、\n自分の顔の上に見える',
  },
  benefits: {
    guided: '全%{routineCount}コースを顔トラッキングでガイド',
    fullMap: '全%{acupointCount}か所のツボマップ',
  },
  plans: {
    yearly: { title: '年額プラン', billing: '1年ごとに自動更新', subscribe: '年額%{price}で登録' },
    monthly: {
      title: '月額プラン',
      billing: '1か月ごとに自動更新',
      subscribe: '月額%{price}で登録',
    },
  },
  renewalTerms:
    'どちらのプランも内容は同じで、解約するまで自動更新されます。お気に入りの上限（%{favoriteLimit}件）は増えません。Plus（買い切り）は販売を終了しましたが、購入済みの方は引き続き使えます。',
  restore: '購入を復元',
  terms: '利用規約',
  privacy: 'プライバシー',
  tryTracking: '印堂で顔トラッキングを無料体験',
  lifetimeNote: {
    title: 'ツボマップ完全版は利用中です',
    message: '登録で増えるのはコースのガイドだけです。',
  },
  unsupportedWarning: {
    title: '顔トラッキング非対応の端末',
    message: '登録してもガイドは使えません。ツボマップは利用できます。',
  },
  loadingPrices: '料金を読み込み中…',
  slowStore: '時間がかかっています。',
  progress: {
    purchase: 'ストアに接続中…',
    restore: '購入履歴を確認中…',
    confirm: '購入を確認中…',
  },
  outcomes: {
    unavailable: {
      title: 'ストアに接続できません',
      message: '通信状況とストアへのログインを確認して、もう一度お試しください。',
    },
    declined: {
      title: 'お支払いが承認されませんでした',
      message: 'ストアのお支払い方法を確認して、もう一度お試しください。',
    },
    pending: {
      title: '承認を待っています',
      message:
        'お支払いが承認されると自動的に使えるようになります。この画面は閉じてもかまいません。',
    },
    nothingToRestore: {
      title: '復元できる購入がありません',
      message: '購入時のストアアカウントをお使いください。iPhoneとAndroidの間では引き継げません。',
    },
    purchased: {
      title: '登録が完了しました',
      message: 'すべてのコースとツボを\nご利用いただけます。',
    },
    restored: {
      title: '購入を復元しました',
      message: 'ストアでの購入内容を\nこの端末に反映しました。',
    },
    entitled: { title: '準備ができました', message: 'この端末でそのままご利用いただけます。' },
  },
  confirmation: {
    title: '購入の確認が必要です',
    message:
      'ストアに確認するため、一度インターネットに接続してください。確認に料金はかかりません。',
  },
  status: {
    sources: {
      yearly: 'ガイド・年額プラン',
      monthly: 'ガイド・月額プラン',
      lifetime: 'Plus（買い切り）',
      retained: '引き継ぎ特典',
    },
    active: '利用中',
    activeUntil: '%{date}まで有効',
    benefits: {
      map: 'ツボマップ完全版',
      mapAndFavorites: 'ツボマップ完全版、お気に入り無制限',
      guidedAndMap: 'コースのガイド、ツボマップ完全版',
      all: 'コースのガイド、ツボマップ完全版、お気に入り無制限',
    },
    prompts: {
      free: { title: '無料プラン', detail: 'プレビューとツボ一覧', action: '登録' },
      upgrade: { title: 'コースのガイド', detail: '登録すると使えます', action: '登録' },
      confirm: { title: '購入の確認が必要です', detail: 'ネット接続が必要です', action: '確認' },
    },
    manage: '管理',
    manageFailed: 'ストアを開けませんでした。ストアのアプリでサブスクリプションを開いてください。',
  },
};
