import type { Translations } from '@/i18n/translations';

export const feedback: Translations['feedback'] = {
  completedTitle: '护理完成',
  endedEarlyTitle: '已提前结束',
  summary: { duration: '时长', steps: '步骤' },
  question: '感觉怎么样？',
  feelings: { 1: '不舒服', 2: '有点不舒服', 3: '一般', 4: '比较放松', 5: '非常放松' },
  note: {
    label: '备注',
    placeholder: '写点备注（选填）',
    tooLong: '字数超出，请删减。',
  },
  skip: '跳过',
  leaveWithoutSaving: '不保存并离开',
  discard: {
    title: '放弃已填写的内容？',
    body: '你对感受和备注的修改尚未保存。',
    confirm: '放弃',
    cancel: '继续编辑',
  },
};
