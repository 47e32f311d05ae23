import type { Translations } from '@/i18n/translations';

export const profile: Translations['profile'] = {
  progress: {
    weekStreak: '连续周数',
    monthSessions: '本月次数',
    monthMinutes: '本月分钟数',
    noSession: '未护理',
    today: '今天',
  },
  sessionCount: '%{count} 次护理',
  history: {
    title: '护理记录',
    seeAll: '查看全部',
    showAll: '显示全部',
    previousMonth: '上个月',
    nextMonth: '下个月',
    emptyTitle: '从第一次护理开始',
    emptyMessage: '完成跟练后，记录会保存在这里。每周做一次，连续周数就不会中断。',
    browseRoutines: '浏览跟练',
  },
  log: {
    title: '记录详情',
    feedback: '感受和备注',
    clear: '清除',
    delete: '删除记录',
    deleteTitle: '删除这条记录？',
    deleteMessage: '删除后，这次护理将不再计入记录和统计，且无法恢复。',
    deleteConfirm: '删除',
    deleteFailed: '未能删除这条记录，请重试。',
  },
  settings: {
    title: '设置',
    language: '语言',
    systemLanguage: '跟随系统',
    voiceCues: '语音提示',
  },
  about: {
    title: '关于',
    version: '版本 %{version}',
  },
};
