import type { Translations } from '@/i18n/translations';

export const routines: Translations['routines'] = {
  greetings: { morning: 'おはようございます', afternoon: 'こんにちは', evening: 'こんばんは' },
  lastSession: {
    title: '前回のケア：%{date}',
    emptyTitle: 'まだ記録がありません',
    emptyHint: 'コースを選んでみましょう。',
    repeat: 'もう一度',
  },
  scenarios: {
    brows: {
      title: '眉・目もとのひと休み',
      description: '画面から少し離れて、眉からこめかみまでをやさしく。',
    },
    forehead: {
      title: 'おでこのリラックスケア',
      description: '集中したあとに。上へ、外へ、ゆっくりなでます。',
    },
    cheeks: {
      title: '頬のリフレッシュ',
      description: '顔の中心から耳へ、軽いタッチで大きくなでます。',
    },
    mouth: {
      title: '口もとのスマイルケア',
      description: 'たくさん話した日に。口のまわりを小さな動きでケアします。',
    },
    jaw: { title: 'あごまわりをゆるめる', description: '奥歯を離して、かむ筋肉をいたわる数分間。' },
    morning: {
      title: '朝のおめざめケア',
      description: '朝のスキンケアのついでに、あごからおでこまでひととおり。',
    },
    evening: {
      title: '夜のゆったり全顔ケア',
      description: '顔全体を順番にゆっくりと。6つのツボで一日を締めくくります。',
    },
  },
  areas: {
    brows: '眉・目もと',
    forehead: 'おでこ',
    cheeks: '頬',
    mouth: '口もと',
    jaw: 'あご',
    full: '顔全体',
  },
  method: 'ケア方法',
  methods: { hands: '手でケア', tool: 'かっさ' },
  phases: { warmup: 'ウォームアップ', care: 'フェイスケア', acupressure: '仕上げのツボ押し' },
  minuteCount: '%{count}分',
  stepCount: '%{count}ステップ',
  repCount: '%{count}回',
  tempo: '1回%{seconds}秒',
  pressTempo: '%{pressSeconds}秒押して、%{releaseSeconds}秒ゆるめる',
  aboutAcupoint: 'このツボについて',
  start: 'ガイドを開始',
  lockedHint: 'ガイドの利用にはサブスクリプションが必要です。',
  preparation: {
    title: '準備するもの',
    items: {
      wash: '手と顔を洗う',
      eyewear: '眼鏡・コンタクトを外す',
      hair: '前髪を上げる',
      oil: 'フェイスオイル',
      tissue: 'ティッシュ',
      tool: '清潔で欠けのないかっさ',
      phone: 'スマホを目の高さに',
    },
  },
  toolGuide: {
    title: 'かっさプレートの使い方',
    angle: { title: '角度', body: '肌に対して約15°に寝かせます。' },
    longEdge: { title: '長いふち', body: '頬とおでこに。' },
    notch: { title: 'くぼみ', body: 'あごのラインと眉に。' },
    pressure: {
      title: '必ずオイルをつけて、軽い力で',
      body: '一方向に滑らせ、戻すときは肌から離します。',
    },
    excludedAreas: '唇と目のすぐ下には使いません。',
    handsInstead:
      '酒さのある方は手でケアしてください。抗凝固薬を服用中の方、出血しやすい病気や血栓の既往がある方は、プレートを使わず、まず医師にご相談ください。',
  },
};
