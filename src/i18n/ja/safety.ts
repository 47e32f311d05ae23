import type { Translations } from '@/i18n/translations';

export const safety: Translations['safety'] = {
  title: '安全のために',
  introduction:
    '顔のマッサージは、心地よいと感じる範囲で行いましょう。以下は一般的なセルフケアの情報で、医学的な助言ではありません。',
  sections: {
    beforeStart: '始める前に',
    everyTime: '毎回気をつけること',
    warningSigns: 'こんなときは',
  },
  injections: {
    title: 'ボツリヌス注射・フィラー注入のあと',
    advice: '2週間以上あけて、施術した医師にご確認ください。',
  },
  bleeding: {
    title: '抗凝固薬の服用、出血しやすい病気、血栓の既往',
    advice: 'かっさプレートは使わず、まず医師にご相談ください。',
  },
  brokenSkin: {
    title: '傷、感染、発疹、湿疹、やけど',
    advice: '肌が元に戻るまでお休みしてください。',
  },
  acne: { title: '炎症のあるニキビ', advice: 'その部分は避けてください。' },
  rosacea: {
    title: '酒さ',
    advice:
      'かっさプレートは使わないでください。症状が出ている間は、手でのケアもお休みしてください。',
  },
  pregnancy: { title: '妊娠中', advice: 'まず医師にご相談ください。' },
  procedures: {
    title: '手術・糸を入れる施術・レーザー・ピーリングのあと、原因不明のしこり',
    advice: 'まず担当の医師にご相談ください。',
  },
  eyes: {
    title: '目のまわり',
    advice:
      '骨の上だけに触れてください。目の感染症や緑内障のある方、目の手術を受けたばかりの方は避けてください。',
  },
  neck: { title: '首', advice: '首の前や横には頸動脈があります。決して押さないでください。' },
  stop: {
    title: '中止する目安',
    advice: '痛み、めまい、吐き気、しびれ、あざ、腫れ、長引く赤みがあれば中止してください。',
  },
  urgent: {
    title: 'すぐに受診する目安',
    advice:
      '見え方がおかしい、顔の片側が下がる、ろれつが回らない、突然激しい頭痛がするときは、すぐに救急外来を受診してください。',
  },
};
