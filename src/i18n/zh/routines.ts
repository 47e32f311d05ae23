import type { Translations } from '@/i18n/translations';

export const routines: Translations['routines'] = {
  greetings: { morning: '早上好', afternoon: '下午好', evening: '晚上好' },
  lastSession: {
    title: '上次护理：%{date}',
    emptyTitle: '暂无记录',
    emptyHint: '选一套跟练，先看看步骤吧。',
    repeat: '再练一次',
  },
  scenarios: {
    brows: { title: '眉眼小憩', description: '暂时放下屏幕，从眉头到太阳穴，歇一小会儿。' },
    forehead: { title: '额头舒展', description: '专注许久之后，向上、向外慢慢舒展额头。' },
    cheeks: { title: '双颊轻抚', description: '从面部中央到耳前，动作轻柔而舒缓。' },
    mouth: { title: '唇周放松', description: '说了一天的话，用轻巧的动作放松唇周。' },
    jaw: { title: '下颌放松', description: '松开牙关，花几分钟放松咬肌。' },
    morning: { title: '晨间唤醒', description: '从下颌到额头过一遍，早间护肤时顺手完成。' },
    evening: {
      title: '晚间全脸放松',
      description: '不慌不忙地照顾每个部位，用六个穴位为一天收尾。',
    },
  },
  areas: {
    brows: '眉眼',
    forehead: '额头',
    cheeks: '脸颊',
    mouth: '唇周',
    jaw: '下颌',
    full: '全脸',
  },
  method: '方式',
  methods: { hands: '徒手', tool: '刮痧板' },
  phases: { warmup: '热身', care: '面部护理', acupressure: '穴位按压收尾' },
  minuteCount: '%{count} 分钟',
  stepCount: '%{count} 个步骤',
  repCount: '%{count} 次',
  tempo: '每次 %{seconds} 秒',
  pressTempo: '按 %{pressSeconds} 秒，松 %{releaseSeconds} 秒',
  aboutAcupoint: '了解这个穴位',
  start: '开始跟练',
  lockedHint: '订阅后即可跟练。',
  preparation: {
    title: '准备事项',
    items: {
      wash: '洗净双手和面部',
      eyewear: '摘下眼镜和隐形眼镜',
      hair: '拢起头发',
      oil: '面部护理油',
      tissue: '纸巾',
      tool: '干净无缺口的刮痧板',
      phone: '手机与眼睛齐平',
    },
  },
  toolGuide: {
    title: '刮痧板怎么用',
    angle: { title: '角度', body: '几乎放平，与皮肤约成 15°。' },
    longEdge: { title: '长边', body: '用于脸颊和额头。' },
    notch: { title: '凹口', body: '用于下颌线和眉骨。' },
    pressure: {
      title: '先抹油，力度要轻',
      body: '只朝一个方向刮，返回时让刮痧板离开皮肤。',
    },
    excludedAreas: '不要用于嘴唇和眼睛正下方。',
    handsInstead:
      '有玫瑰痤疮请改为徒手。正在服用抗凝药、有出血性疾病或血栓史，请勿使用刮痧板，并先咨询医生。',
  },
};
