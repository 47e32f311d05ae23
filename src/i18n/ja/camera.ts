import type { Translations } from '@/i18n/translations';

export const camera: Translations['camera'] = {
  faceLost: {
    title: '顔を枠内に合わせてください',
    hint: '手を下ろすか、明るい場所へ。',
  },
  error: {
    title: 'カメラを起動できません',
    message: 'カメラを使用中のアプリを閉じて、もう一度お試しください。',
  },
  permission: {
    Session: {
      title: 'スマホが鏡になります',
      message: '前面カメラを使って、手の動かし方を顔に重ねて表示します。',
    },
    FindAcupoint: {
      title: 'スマホが鏡になります',
      message: '前面カメラを使って、ツボの場所を顔に重ねて表示します。',
    },
    denied: {
      title: 'カメラの許可が必要です',
      message: '「設定」でカメラへのアクセスを許可して、この画面に戻ってください。',
    },
    onDevice: { title: 'この端末内で処理', body: '映像を外部に送信しません。' },
    noRecording: { title: '録画はしません', body: '写真の撮影や録音もしません。' },
    allow: 'カメラへのアクセスを許可',
    requestFailed:
      '操作を完了できませんでした。「設定」アプリでJadelineにカメラへのアクセスを許可してください。',
  },
  unsupported: {
    Session: {
      title: 'ガイドには顔トラッキング対応の端末が必要です',
      message: '鏡を見ながらでもケアできます。ステップをタップすると動きを確認できます。',
    },
    FindAcupoint: {
      title: '自分の顔で探すには顔トラッキング対応の端末が必要です',
      message: '図と場所の説明を参考に、鏡を見ながらツボを探してみてください。',
    },
  },
};
