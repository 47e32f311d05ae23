import type { AcupointId } from './acupointIds';

export interface AcupointNames {
  /** With tone marks. */
  readonly pinyin: string;
  readonly simplified: string;
  readonly traditional: string;
  readonly kanji: string;
  /** The Japanese reading, in hiragana. */
  readonly kana: string;
  /** The Japanese reading in Hepburn romanization, with long vowels written as in kana. */
  readonly romaji: string;
  /** The translation of the Chinese name. */
  readonly english: string;
}

type NameRow = readonly [
  pinyin: string,
  simplified: string,
  traditional: string,
  kanji: string,
  kana: string,
  romaji: string,
  english: string,
];

const NAME_ROWS: Record<AcupointId, NameRow> = {
  'EX-HN3': ['Yìntáng', '印堂', '印堂', '印堂', 'いんどう', 'indou', 'Hall of Impression'],
  'EX-HN5': ['Tàiyáng', '太阳', '太陽', '太陽', 'たいよう', 'taiyou', 'Supreme Yang'],
  LI20: ['Yíngxiāng', '迎香', '迎香', '迎香', 'げいこう', 'geikou', 'Welcome Fragrance'],
  BL2: ['Cuánzhú', '攒竹', '攢竹', '攅竹', 'さんちく', 'sanchiku', 'Gathered Bamboo'],
  ST2: ['Sìbái', '四白', '四白', '四白', 'しはく', 'shihaku', 'Four Whites'],
  ST6: ['Jiáchē', '颊车', '頰車', '頰車', 'きょうしゃ', 'kyousha', 'Jaw Bone'],
  GB14: ['Yángbái', '阳白', '陽白', '陽白', 'ようはく', 'youhaku', 'Yang White'],
  'EX-HN4': ['Yúyāo', '鱼腰', '魚腰', '魚腰', 'ぎょよう', 'gyoyou', 'Fish Waist'],
  TE23: [
    'Sīzhúkōng',
    '丝竹空',
    '絲竹空',
    '糸竹空',
    'しちくくう',
    'shichikukuu',
    'Silken Bamboo Hollow',
  ],
  BL1: ['Jīngmíng', '睛明', '睛明', '睛明', 'せいめい', 'seimei', 'Bright Eyes'],
  GB1: ['Tóngzǐliáo', '瞳子髎', '瞳子髎', '瞳子髎', 'どうしりょう', 'doushiryou', 'Pupil Crevice'],
  ST3: ['Jùliáo', '巨髎', '巨髎', '巨髎', 'こりょう', 'koryou', 'Great Crevice'],
  SI18: ['Quánliáo', '颧髎', '顴髎', '顴髎', 'けんりょう', 'kenryou', 'Cheekbone Crevice'],
  ST4: ['Dìcāng', '地仓', '地倉', '地倉', 'ちそう', 'chisou', 'Earth Granary'],
  CV24: ['Chéngjiāng', '承浆', '承漿', '承漿', 'しょうしょう', 'shoushou', 'Container of Fluids'],
  ST7: ['Xiàguān', '下关', '下關', '下関', 'げかん', 'gekan', 'Below the Joint'],
  GV26: ['Shuǐgōu', '水沟', '水溝', '水溝', 'すいこう', 'suikou', 'Water Trough'],
  LI19: ['Kǒuhéliáo', '口禾髎', '口禾髎', '禾髎', 'かりょう', 'karyou', 'Mouth Grain Crevice'],
  'EX-HN8': [
    'Shàngyíngxiāng',
    '上迎香',
    '上迎香',
    '上迎香',
    'じょうげいこう',
    'jougeikou',
    'Upper Welcome Fragrance',
  ],
  'M-HN18': [
    'Jiáchéngjiāng',
    '夹承浆',
    '夾承漿',
    '夾承漿',
    'きょうしょうしょう',
    'kyoushoushou',
    'Beside the Container of Fluids',
  ],
  ST5: ['Dàyíng', '大迎', '大迎', '大迎', 'だいげい', 'daigei', 'Great Welcome'],
  GV24: ['Shéntíng', '神庭', '神庭', '神庭', 'しんてい', 'shintei', 'Spirit Court'],
  ST8: ['Tóuwéi', '头维', '頭維', '頭維', 'ずい', 'zui', "Head's Binding"],
  GB3: ['Shàngguān', '上关', '上關', '上関', 'じょうかん', 'joukan', 'Above the Joint'],
  TE21: ['Ěrmén', '耳门', '耳門', '耳門', 'じもん', 'jimon', 'Ear Gate'],
  SI19: ['Tīnggōng', '听宫', '聽宮', '聴宮', 'ちょうきゅう', 'choukyuu', 'Palace of Hearing'],
  GB2: ['Tīnghuì', '听会', '聽會', '聴会', 'ちょうえ', 'choue', 'Meeting of Hearing'],
  TE22: ['Ěrhéliáo', '耳和髎', '耳和髎', '和髎', 'わりょう', 'waryou', 'Ear Harmony Crevice'],
  TE17: ['Yìfēng', '翳风', '翳風', '翳風', 'えいふう', 'eifuu', 'Wind Screen'],
  ST1: ['Chéngqì', '承泣', '承泣', '承泣', 'しょうきゅう', 'shoukyuu', 'Container of Tears'],
  'EX-HN7': ['Qiúhòu', '球后', '球後', '球後', 'きゅうご', 'kyuugo', 'Behind the Ball'],
  GV25: ['Sùliáo', '素髎', '素髎', '素髎', 'そりょう', 'soryou', 'White Crevice'],
  GV27: ['Duìduān', '兑端', '兌端', '兌端', 'だたん', 'datan', 'Extremity of the Mouth'],
};

const ALIASES: Partial<Record<AcupointId, readonly string[]>> = {
  'EX-HN3': ['GV29', 'GV24.5', 'Third Eye', '3rd Eye'],
  BL2: ['Zanzhu'],
  ST6: ['頬車'],
  BL1: ['晴明'],
  GV26: ['Renzhong', '人中', 'じんちゅう'],
  'EX-HN8': ['Bitong', '鼻通', 'びつう'],
  GB3: ['客主人'],
};

export function getAcupointNames(acupointId: AcupointId): AcupointNames {
  const [pinyin, simplified, traditional, kanji, kana, romaji, english] = NAME_ROWS[acupointId];
  return { pinyin, simplified, traditional, kanji, kana, romaji, english };
}

/** Returns alternative codes, names and common variant spellings. */
export function getAcupointAliases(acupointId: AcupointId): readonly string[] {
  return ALIASES[acupointId] ?? [];
}
