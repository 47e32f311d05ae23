import type { Translations } from '@/i18n/translations';

export const steps: Translations['steps'] = {
  oil: {
    title: 'オイルをなじませる',
    instructions: {
      brows: '目に入らないよう、眉の上へ。',
      forehead: 'おでこの中央から外へ。',
      cheeks: '小鼻の横から耳へのばします。',
      mouth: '口もとから耳へのばします。',
      jaw: 'あご先から耳へのばします。',
      full: '顔全体に、内から外へ。',
    },
  },
  hands: {
    jawline: { title: 'フェイスライン', instruction: 'あご先から耳の前へなでます。' },
    masseterCircles: { title: 'エラをくるくる', instruction: '奥歯を離して、ゆっくりと。' },
    masseter: { title: 'エラから上へ', instruction: '頬骨の下まで、なで上げます。' },
    lowerLip: { title: '唇の下', instruction: '中央から口角へなでます。' },
    upperLip: { title: '唇の上', instruction: '鼻の下から口角へなでます。' },
    smileLine: { title: '口もとから上へ', instruction: '口角から小鼻の横へなでます。' },
    lowerCheek: { title: '頬の下側', instruction: '口角から耳の前へなでます。' },
    cheekCircles: { title: '頬をくるくる', instruction: '頬骨の下を、円を描くように。' },
    cheekbone: { title: '頬骨ライン', instruction: '小鼻の横から耳へなでます。' },
    underEye: { title: '頬の上側', instruction: '薬指で、骨の上をそっと外へ。' },
    brow: { title: '眉ライン', instruction: '骨の上を、こめかみまで。' },
    templeCircles: { title: 'こめかみをくるくる', instruction: '指の腹で、軽くゆっくりと。' },
    foreheadUpwardCenter: { title: 'おでこの中央', instruction: '眉間から生え際へなでます。' },
    foreheadUpwardSide: { title: 'おでこを上へ', instruction: '眉の中央から生え際へ。' },
    foreheadOutward: { title: 'おでこを外へ', instruction: '中央からこめかみへなでます。' },
  },
  tool: {
    jawline: {
      leftTitle: '左のフェイスライン',
      rightTitle: '右のフェイスライン',
      instruction: 'くぼみで、あご先から耳へ。',
    },
    masseter: {
      leftTitle: '左のエラから上へ',
      rightTitle: '右のエラから上へ',
      instruction: '長いふちで、頬骨の下まで。',
    },
    lowerCheek: {
      leftTitle: '左頬の下側',
      rightTitle: '右頬の下側',
      instruction: '長いふちで、口の横から耳へ。',
    },
    cheekbone: {
      leftTitle: '左の頬骨ライン',
      rightTitle: '右の頬骨ライン',
      instruction: '長いふちで、鼻の横から耳へ。',
    },
    brow: {
      leftTitle: '左の眉ライン',
      rightTitle: '右の眉ライン',
      instruction: 'くぼみを骨に当てて、外へ。',
    },
    foreheadUpwardCenter: { title: 'おでこの中央', instruction: '長いふちで、眉間から上へ。' },
    foreheadUpwardSide: {
      leftTitle: 'おでこの左側を上へ',
      rightTitle: 'おでこの右側を上へ',
      instruction: '長いふちで、眉から生え際へ。',
    },
    foreheadOutward: {
      leftTitle: 'おでこの左側を外へ',
      rightTitle: 'おでこの右側を外へ',
      instruction: '長いふちで、こめかみまで。',
    },
  },
  // spokenTitle gives the point name in katakana: its kanji have irregular readings, and a voice
  // can read the hiragana は of ようはく as the particle wa.
  press: {
    'EX-HN3': {
      title: '印堂を押す',
      spokenTitle: 'インドウを押す',
      instruction: '眉間を、指の腹でやさしく。',
    },
    'EX-HN5': {
      title: '太陽を押す',
      spokenTitle: 'タイヨウを押す',
      instruction: 'こめかみのくぼみを軽く。',
    },
    LI20: {
      title: '迎香を押す',
      spokenTitle: 'ゲイコウを押す',
      instruction: '鼻をふさがず、小鼻の横を。',
    },
    BL2: {
      title: '攅竹を押す',
      spokenTitle: 'サンチクを押す',
      instruction: '眉がしらの骨の上をやさしく。',
    },
    ST2: {
      title: '四白を押す',
      spokenTitle: 'シハクを押す',
      instruction: '黒目の下、頬の骨の上を軽く。',
    },
    ST6: {
      title: '頰車を押す',
      spokenTitle: 'キョウシャを押す',
      instruction: '奥歯を離し、エラの少し上を。',
    },
    GB14: {
      title: '陽白を押す',
      spokenTitle: 'ヨウハクを押す',
      instruction: '眉の中央の、少し上を軽く。',
    },
    'EX-HN4': {
      title: '魚腰を押す',
      spokenTitle: 'ギョヨウを押す',
      instruction: '眉の中央、骨の上をやさしく。',
    },
    TE23: {
      title: '糸竹空を押す',
      spokenTitle: 'シチククウを押す',
      instruction: '眉じりの骨の上を軽く。',
    },
    ST3: {
      title: '巨髎を押す',
      spokenTitle: 'コリョウを押す',
      instruction: '黒目の真下、小鼻の高さを。',
    },
    SI18: {
      title: '顴髎を押す',
      spokenTitle: 'ケンリョウを押す',
      instruction: '頬骨の下のくぼみをゆっくり。',
    },
    ST4: {
      title: '地倉を押す',
      spokenTitle: 'チソウを押す',
      instruction: '口角のすぐ外側をやさしく。',
    },
    CV24: {
      title: '承漿を押す',
      spokenTitle: 'ショウショウを押す',
      instruction: '唇の下のくぼみを軽く。',
    },
    ST7: {
      title: '下関を押す',
      spokenTitle: 'ゲカンを押す',
      instruction: '口を閉じ、耳の前のくぼみを。',
    },
    LI19: {
      title: '禾髎を押す',
      spokenTitle: 'カリョウを押す',
      instruction: '鼻の穴のすぐ下を軽く。',
    },
  },
  wipeAndPress: {
    'EX-HN3': '指をふいて、眉間を押します。',
    LI20: '指をふいて、小鼻の横を。',
    BL2: '指をふいて、眉がしらの骨を。',
    ST6: '指をふいて、エラの少し上を。',
    CV24: '指をふいて、唇の下を軽く。',
  },
};
