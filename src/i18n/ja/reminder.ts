import type { Translations } from '@/i18n/translations';

export const reminder: Translations['reminder'] = {
  title: 'リマインダー',
  toggle: '毎日お知らせする',
  heading: 'ケアを習慣に',
  explanation: 'お知らせは1日1回だけ。休むのもケアのうち、自分のペースでどうぞ。',
  status: { off: 'オフ', blocked: '未許可' },
  time: '時刻',
  presets: { morning: '朝', midday: '昼', evening: '夕方', bedtime: '寝る前' },
  customTime: '時刻を指定',
  blocked: {
    title: '通知がオフです',
    message: '「設定」でJadelineの通知を許可すると、お知らせが届きます。',
  },
  updateFailed: 'リマインダーを更新できませんでした。',
  notification: {
    title: 'フェイスケアの時間です',
    body: 'コースを選んで、ほっとひと息つきませんか。',
  },
};
