import type { Translations } from '@/i18n/translations';

export const safety: Translations['safety'] = {
  title: '安全须知',
  introduction: '面部按摩应当全程感到舒适。以下内容仅供日常自我护理参考，不构成医疗建议。',
  sections: { beforeStart: '开始之前', everyTime: '每次都要注意', warningSigns: '留意身体的信号' },
  injections: {
    title: '注射过肉毒毒素或填充剂',
    advice: '至少等待 2 周，并咨询注射医生。',
  },
  bleeding: {
    title: '服用抗凝药、有出血性疾病或血栓史',
    advice: '不要使用刮痧板，并先咨询医生。',
  },
  brokenSkin: { title: '皮肤破损、感染、皮疹、湿疹或烧烫伤', advice: '等皮肤完全恢复后再开始。' },
  acne: { title: '正在长痘', advice: '避开长痘的部位。' },
  rosacea: { title: '玫瑰痤疮', advice: '不要使用刮痧板；发作期间不要按摩。' },
  pregnancy: { title: '怀孕期间', advice: '请先咨询医生。' },
  procedures: {
    title: '做过手术、埋线、激光、焕肤，或有不明肿块',
    advice: '请先咨询为你诊治的医生。',
  },
  eyes: {
    title: '眼周',
    advice: '只按在骨面上。有眼部感染、青光眼或近期做过眼部手术，请跳过眼周。',
  },
  neck: { title: '颈部', advice: '颈部前方和两侧有颈动脉，切勿按压。' },
  stop: {
    title: '何时应停止',
    advice: '出现疼痛、头晕、恶心、麻木、淤青、肿胀或持续泛红时，请停止。',
  },
  urgent: {
    title: '何时应立即就医',
    advice: '出现视力变化、口角歪斜、言语不清或突发剧烈头痛时，请立即就医。',
  },
};
