import type { Translations } from '@/i18n/translations';

export const session: Translations['session'] = {
  position: '%{phase} %{stepNumber}/%{stepCount}',
  shortPhases: { warmup: 'ウォームアップ', care: 'フェイスケア', acupressure: 'ツボ押し' },
  progress: 'コースの進み具合',
  stepAnnouncement: '全%{stepCount}ステップ中%{stepNumber}番目、%{title}。%{instruction}',
  getReady: 'まもなく開始',
  switchSides: '反対側へ',
  rep: '%{repNumber}/%{repCount}回',
  pressActions: { press: '押す', release: 'ゆるめる' },
  controls: {
    pause: '一時停止',
    resume: '再開',
    skip: 'ステップをスキップ',
    previous: '前のステップ',
    end: 'ケアを終了',
    mute: '音声をオフにする',
    unmute: '音声をオンにする',
  },
  positioning: { title: 'スマホを目の高さに置きます', hint: '顔が映ると自動で始まります。' },
  paused: { title: '一時停止中', hint: 'ここをタップして再開します。' },
  toolSwitch: {
    tool: {
      title: 'かっさを持ちましょう',
      cue: 'かっさプレートを持ちましょう。肌に寝かせて、軽い力で動かします。準備ができたら、「続ける」をタップしてください。',
      angle: '肌に対して約15°に寝かせて。',
      edge: 'あごと眉はくぼみ、頬とおでこは長いふちで。',
      pressure: 'オイルをつけて、軽い力で。',
      handsInstead: '酒さ、出血しやすい病気、血栓の既往、抗凝固薬の服用がある方は手でケアを。',
    },
    hands: {
      title: 'かっさを置いて、指の腹で',
      cue: 'かっさプレートを置いて、指のオイルをふき取ります。準備ができたら、「続ける」をタップしてください。',
      hint: '先に指のオイルをふき取ります。',
    },
  },
  endConfirmation: {
    title: 'ケアを終了しますか？',
    completedSteps: 'ここまでに完了した%{count}ステップは、ケアの記録に残ります。',
    noCompletedStep: '完了したステップがないため、記録には残りません。',
    confirm: '終了する',
    cancel: 'ケアを続ける',
  },
  cues: {
    separator: '。',
    begin: '始めましょう',
    otherSide: '次は右側です',
    press: '押します',
    release: 'ゆるめます',
    cameraFailed: 'カメラが止まったため、一時停止しました。',
    finished: 'ケアが終わりました。おつかれさまでした。',
  },
};
