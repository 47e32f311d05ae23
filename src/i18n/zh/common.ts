import type { Translations } from '@/i18n/translations';

export const common: Translations['common'] = {
  appName: 'Jadeline',
  back: '返回',
  cancel: '取消',
  close: '关闭',
  continue: '继续',
  done: '完成',
  notNow: '以后再说',
  openSettings: '前往设置',
  retry: '重试',
  save: '保存',
  saveFailed: '未能保存到手机。请清理存储空间后重试。',
  tabs: { Routines: '跟练', Acupoints: '穴位', Favorites: '收藏', Profile: '我的' },
  dateFormats: {
    monthDay: 'M月D日',
    date: 'YYYY年M月D日',
    fullDate: 'YYYY年M月D日 dddd',
    weekday: 'dd',
    month: 'YYYY年M月',
    time: 'HH:mm',
  },
  welcome: {
    tagline: '按摩路线，直接画在你的脸上。',
    disclaimerTitle: '日常护理，并非医疗建议',
    disclaimerBody: '感到疼痛请立即停止。近期做过注射或有皮肤问题，请先咨询医生。',
    privacyTitle: '面部画面只留在手机上',
    privacyBody: '不会录制，也不会上传。',
    accept: '我知道了',
    readDisclaimer: '阅读完整免责声明',
  },
  failures: {
    storage: {
      title: '无法读取你的数据',
      message: '数据没有被删除。请确认手机还有存储空间，然后重试。',
    },
    render: {
      title: '出了点问题',
      message: '已保存的护理记录和收藏都还在。轻点“重试”重新打开 Jadeline。',
    },
  },
};
