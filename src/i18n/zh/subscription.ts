import type { Translations } from '@/i18n/translations';

export const subscription: Translations['subscription'] = {
  productName: 'Jadeline 跟练会员',
  headlines: {
    guided: '每个动作，\n都画在你的脸上',
    fullMap: '每个穴位，\n都标在你的脸上',
  },
  benefits: {
    guided: '全部 %{routineCount} 套面部追踪跟练',
    fullMap: '含 %{acupointCount} 个穴位的完整穴位图',
  },
  plans: {
    yearly: { title: '连续包年', billing: '每年自动续订', subscribe: '%{price}/年，立即订阅' },
    monthly: { title: '连续包月', billing: '每月自动续订', subscribe: '%{price}/月，立即订阅' },
  },
  renewalTerms:
    '两种方案权益相同，均会自动续订，直至你取消。订阅不会提高收藏上限（%{favoriteLimit} 个）。Plus 永久版已停售，已购权益不变。',
  restore: '恢复购买',
  terms: '使用条款',
  privacy: '隐私政策',
  tryTracking: '用印堂穴免费体验面部追踪',
  lifetimeNote: { title: '你已拥有完整穴位图', message: '订阅后新增的仅为面部追踪跟练。' },
  unsupportedWarning: {
    title: '这部手机不支持面部追踪',
    message: '即使订阅，也无法在这部手机上跟练。穴位图可以正常使用。',
  },
  loadingPrices: '正在获取价格…',
  slowStore: '响应较慢，请稍候。',
  progress: {
    purchase: '正在等待商店响应…',
    restore: '正在查找购买记录…',
    confirm: '正在确认购买…',
  },
  outcomes: {
    unavailable: { title: '无法连接商店，请重试', message: '请检查网络，并确认已登录商店账户。' },
    declined: { title: '付款未成功', message: '请检查商店账户的付款方式，然后重试。' },
    pending: { title: '等待付款确认', message: '付款确认后订阅会自动生效，无需在此等待。' },
    nothingToRestore: {
      title: '没有可恢复的已购项目',
      message: '请使用购买时的商店账户。已购项目不能在 iPhone 与 Android 之间转移。',
    },
    purchased: { title: '订阅成功', message: '感谢支持，全部跟练和穴位已解锁。' },
    restored: { title: '已恢复购买', message: '商店账户中的权益已同步到这部手机。' },
    entitled: { title: '一切就绪', message: '你的权益已在这部手机上生效。' },
  },
  confirmation: {
    title: '需要确认购买状态',
    message: '请联网一次，以便向商店核实。\n此操作不会产生费用。',
  },
  status: {
    sources: {
      yearly: '跟练会员 · 连续包年',
      monthly: '跟练会员 · 连续包月',
      lifetime: 'Plus 永久版',
      retained: '保留权益',
    },
    active: '生效中',
    activeUntil: '有效期至 %{date}',
    benefits: {
      map: '完整穴位图',
      mapAndFavorites: '完整穴位图和无限收藏',
      guidedAndMap: '面部追踪跟练和完整穴位图',
      all: '面部追踪跟练、完整穴位图和无限收藏',
    },
    prompts: {
      free: { title: '免费版', detail: '跟练预览和全部穴位', action: '订阅' },
      upgrade: { title: '面部追踪跟练', detail: '订阅后可用', action: '订阅' },
      confirm: { title: '购买待确认', detail: '需要联网一次', action: '去确认' },
    },
    manage: '管理',
    manageFailed: '无法打开商店。请在商店应用中选择“订阅”。',
  },
};
