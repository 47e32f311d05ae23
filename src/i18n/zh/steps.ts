import type { Translations } from '@/i18n/translations';

export const steps: Translations['steps'] = {
  oil: {
    title: '抹开护理油',
    instructions: {
      brows: '抹在眉毛上方，避开眼睛。',
      forehead: '取几滴，从额头中间向外抹。',
      cheeks: '取几滴，从鼻翼抹向耳前。',
      mouth: '取几滴，从唇周抹向耳前。',
      jaw: '取几滴，从下巴抹向耳前。',
      full: '由内向外，抹匀全脸。',
    },
  },
  hands: {
    jawline: { title: '轻推下颌线', instruction: '从下巴沿下颌推到耳前。' },
    masseterCircles: { title: '咬肌打圈', instruction: '松开牙关，用指腹慢慢打圈。' },
    masseter: { title: '轻推咬肌', instruction: '从下颌角向上推到颧骨下。' },
    lowerLip: { title: '轻推唇下', instruction: '从唇下正中推向两侧嘴角。' },
    upperLip: { title: '轻推唇上', instruction: '从人中推向两侧嘴角。' },
    smileLine: { title: '沿法令纹轻推', instruction: '从嘴角向上推到鼻翼旁。' },
    lowerCheek: { title: '轻推脸颊下部', instruction: '从嘴角斜向上推到耳前。' },
    cheekCircles: { title: '脸颊打圈', instruction: '用指腹在颧骨下轻轻打圈。' },
    cheekbone: { title: '轻推颧骨', instruction: '从鼻翼沿颧骨推到耳前。' },
    underEye: { title: '轻抚脸颊上部', instruction: '用无名指，沿骨面向外轻抚。' },
    brow: { title: '轻推眉骨', instruction: '沿眉骨从眉头推到太阳穴。' },
    templeCircles: { title: '太阳穴打圈', instruction: '用指腹轻轻地、慢慢地打圈。' },
    foreheadUpwardCenter: { title: '上推额头中间', instruction: '从眉心向上推到发际线。' },
    foreheadUpwardSide: { title: '上推额头两侧', instruction: '从眉毛中间向上推到发际线。' },
    foreheadOutward: { title: '分推额头', instruction: '从额头中间推向太阳穴。' },
  },
  tool: {
    jawline: {
      leftTitle: '轻刮左侧下颌线',
      rightTitle: '轻刮右侧下颌线',
      instruction: '凹口贴住下颌，刮到耳前。',
    },
    masseter: {
      leftTitle: '轻刮左侧咬肌',
      rightTitle: '轻刮右侧咬肌',
      instruction: '用长边，从下颌角向上刮。',
    },
    lowerCheek: {
      leftTitle: '轻刮左脸颊下部',
      rightTitle: '轻刮右脸颊下部',
      instruction: '用长边，从嘴角旁刮到耳前。',
    },
    cheekbone: {
      leftTitle: '轻刮左侧颧骨',
      rightTitle: '轻刮右侧颧骨',
      instruction: '用长边，从鼻翼旁刮到耳前。',
    },
    brow: {
      leftTitle: '轻刮左侧眉骨',
      rightTitle: '轻刮右侧眉骨',
      instruction: '凹口贴住眉骨，向外轻刮。',
    },
    foreheadUpwardCenter: { title: '上刮额头中间', instruction: '用长边，从眉心刮到发际线。' },
    foreheadUpwardSide: {
      leftTitle: '上刮左侧额头',
      rightTitle: '上刮右侧额头',
      instruction: '用长边，从眉毛刮到发际线。',
    },
    foreheadOutward: {
      leftTitle: '横刮左侧额头',
      rightTitle: '横刮右侧额头',
      instruction: '用长边，从中间刮向太阳穴。',
    },
  },
  // spokenTitle replaces polyphonic and rare characters with common ones that have one reading.
  // No common character is read cuán, so 攒 becomes 蹿 (cuān), which differs only in tone.
  press: {
    'EX-HN3': {
      title: '按压印堂穴',
      spokenTitle: '按压印堂穴',
      instruction: '用一根手指，轻按两眉之间。',
    },
    'EX-HN5': {
      title: '按压太阳穴',
      spokenTitle: '按压太阳穴',
      instruction: '轻按眉梢后方的凹陷处。',
    },
    LI20: {
      title: '按压迎香穴',
      spokenTitle: '按压迎香穴',
      instruction: '按鼻翼两旁，别压住鼻孔。',
    },
    BL2: {
      title: '按压攒竹穴',
      spokenTitle: '按压蹿竹穴',
      instruction: '轻按眉头，手指不离眉骨。',
    },
    ST2: { title: '按压四白穴', spokenTitle: '按压四白穴', instruction: '轻按眼眶下方的骨面。' },
    ST6: { title: '按压颊车穴', spokenTitle: '按压颊车穴', instruction: '松开牙关，按在咬肌上。' },
    GB14: {
      title: '按压阳白穴',
      spokenTitle: '按压阳白穴',
      instruction: '在眉毛正中上方一拇指宽处。',
    },
    'EX-HN4': {
      title: '按压鱼腰穴',
      spokenTitle: '按压鱼腰穴',
      instruction: '按眉毛正中，手指不离眉骨。',
    },
    TE23: {
      title: '按压丝竹空穴',
      spokenTitle: '按压丝竹空穴',
      instruction: '轻按眉梢，手指不离眉骨。',
    },
    ST3: {
      title: '按压巨髎穴',
      spokenTitle: '按压巨辽穴',
      instruction: '瞳孔正下方，与鼻翼下缘齐平。',
    },
    SI18: {
      title: '按压颧髎穴',
      spokenTitle: '按压全辽穴',
      instruction: '按颧骨下的凹陷，慢慢加力。',
    },
    ST4: { title: '按压地仓穴', spokenTitle: '按压第仓穴', instruction: '轻按两侧嘴角旁。' },
    CV24: { title: '按压承浆穴', spokenTitle: '按压承江穴', instruction: '轻按唇下正中的凹陷处。' },
    ST7: {
      title: '按压下关穴',
      spokenTitle: '按压下关穴',
      instruction: '合上嘴，轻按耳前的凹陷处。',
    },
    LI19: {
      title: '按压口禾髎穴',
      spokenTitle: '按压口禾辽穴',
      instruction: '轻按鼻孔外缘的正下方。',
    },
  },
  wipeAndPress: {
    'EX-HN3': '先擦净指腹，再按两眉之间。',
    LI20: '先擦净指腹，再按鼻翼两旁。',
    BL2: '先擦净指腹，再按眉头骨面。',
    ST6: '先擦净指腹，松开牙关按咬肌。',
    CV24: '先擦净指腹，再按唇下凹陷。',
  },
};
