import type { Translations } from '@/i18n/translations';

export const camera: Translations['camera'] = {
  faceLost: {
    title: '顔を枠内に合わせてください',
    hint: '停止中。手を下ろし、明るい所へ。',
  },
  error: {
    title: 'カメラを起動できません',
    message: 'カメラを使用中のアプリを閉じて、もう一度お試しください。',
  },
  permission: {
    Session: {
      title: 'スマホが鏡になります',
      message: 'インカメラを使って、手の動かし方をあなたの顔の上に重ねて表示します。',
    },
    FindAcupoint: {
      title: 'スマホが鏡になります',
      message: 'インカメラを使って、ツボの位置をあなたの顔の上に重ねて表示します。',
    },
    denied: {
      title: 'カメラの許可が必要です',
      message: '「設定」でカメラの使用を許可してから、この画面に戻ってください。',
    },
    onDevice: { title: 'この端末内で処理', body: '映像を外部に送信しません。' },
    noRecording: { title: '何も記録しません', body: '撮影も録音も行いません。' },
    allow: 'カメラを許可',
    requestFailed:
      '操作を完了できませんでした。「設定」アプリでJadelineにカメラの使用を許可してください。',
  },
  unsupported: {
    Session: {
      title: 'ガイドには顔トラッキング対応の端末が必要です',
      message: '鏡を見ながらでも、このコースを行えます。ステップをタップすると動きを確認できます。',
    },
    FindAcupoint: {
      title: '顔の上での表示には顔トラッキング対応の端末が必要です',
      message: '図と位置の説明を参考に、鏡を見ながらツボを探してみてください。',
    },
  },
};
