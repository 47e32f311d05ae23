import type { Translations } from '@/i18n/translations';

export const reminder: Translations['reminder'] = {
  title: '每日提醒',
  toggle: '每天提醒我',
  heading: '让护理成为习惯',
  explanation: '每天只轻轻提醒一次。休息也是护理的一部分，想歇一天也没关系。',
  status: { off: '已关闭', blocked: '未允许通知' },
  time: '提醒时间',
  presets: { morning: '早晨', midday: '午间', evening: '傍晚', bedtime: '睡前' },
  customTime: '自定义',
  blocked: {
    title: '通知未开启',
    message: '请在“设置”中允许 Jadeline 发送通知，即可收到提醒。',
  },
  updateFailed: '未能更新每日提醒。',
  notification: {
    title: '留几分钟给自己',
    body: '选一套跟练，放松一下面部吧。',
  },
};
