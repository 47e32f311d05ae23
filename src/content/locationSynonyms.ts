/** Additional search terms of a point, by the start of a word in its English summary or area. */
export const LOCATION_SYNONYMS: Record<string, readonly string[]> = {
  brow: ['eyebrow', '眉毛', 'まゆげ'],
  eye: ['眼睛', '眼周', '眼部', '目元', 'めもと'],
  'inner corner': ['眼头', 'めがしら'],
  'outer corner': ["crow's feet", '眼尾', '鱼尾纹', 'めじり'],
  forehead: ['前额', 'ひたい'],
  cheek: ['面颊', '苹果肌', 'ほお', 'ほほ', 'ほっぺた'],
  nose: ['鼻子', 'はな'],
  nostril: ['nose', '鼻子', 'こばな'],
  'between nose': ['philtrum'],
  mouth: ['嘴巴', '口元', 'くちもと'],
  lip: ['嘴唇', 'くちびる'],
  jaw: ['jawline', '下颌线', 'フェイスライン'],
  chewing: ['masseter', '咬筋'],
  ear: ['耳朵', 'みみ'],
  below: ['under'],
};
