export const welcome = {
  learning: { title: '仅供学习', detail: '不涉及真实金钱、投注或奖品。' },
  notAdvice: { title: '模拟不是建议', detail: '任何结果都不能预测真实牌局。' },
  trial: { title: '全部功能免费试用一天', detail: '无需购买即可开始，到期不会扣费。' },
  adult: '我是成年人（已满 18 岁）',
  adultRequired: '本应用仅供成年人使用，请勾选后继续。',
  continue: '继续',
};

export const access = {
  titles: {
    trial: '免费试用中',
    trial_ended: '免费试用已结束',
    subscribed: '已订阅',
    grace: '续费遇到问题',
    expired: '订阅已到期',
  },
  trialEnds: '{{date}} 结束，不会扣费',
  hoursLeft: '剩余 {{hours, number}} 小时',
  minutesLeft: '剩余 {{minutes, number}} 分钟',
  until: '有效期至{{date}}',
  updatePayment: '请在应用商店更新付款方式',
  staysFree: '课程、练习、牌桌和回放始终免费。',
  subscriptionNeeded: '策略和报告需要订阅后使用。',
  kept: {
    strategies_one: '你的 1 个策略仍然保留，订阅后即可使用。',
    strategies_other: '你的 {{count, number}} 个策略仍然保留，订阅后即可使用。',
    reports_one: '你的 1 份报告仍然保留，订阅后即可查看。',
    reports_other: '你的 {{count, number}} 份报告仍然保留，订阅后即可查看。',
  },
  seePlans: '查看订阅方案',
  viewSubscription: '查看订阅',
};

export const paywall = {
  title: '继续验证你的想法',
  benefits: {
    strategies: '创建并保存自己的策略',
    simulations: '一次最多模拟 10,000 靴',
    reports: '报告、风险图表与策略对比',
    sharing: '分享和导入加密策略',
  },
  plans: {
    monthly: { name: '月度订阅', period: '每月扣费' },
    yearly: { name: '年度订阅', period: '每年扣费' },
  },
  subscribe: '订阅',
  renewal:
    '确认购买后将从你的应用商店账户扣费。除非在当期结束至少 24 小时前于商店中取消，否则订阅会自动续期。',
  restore: '恢复购买',
  manage: '管理订阅',
  waiting: '正在等待应用商店…',
  purchased: '订阅已生效',
  restored: '订阅已恢复',
  messages: {
    unavailable: '应用商店暂不可用，请稍后再试',
    timed_out: '应用商店尚未响应。如果已经付款，商店确认后订阅会立即生效。',
    pending: '这笔购买正在等待批准，商店确认后即可生效。',
    nothing_to_restore: '此商店账户没有可恢复的购买。',
    only_expired: '找到了你之前的订阅，但它已经到期。',
  },
};

export const settings = {
  language: '语言',
  languageInOtherLanguage: 'Language',
  languages: { system: '跟随系统', en: 'English', zh: '中文' },
  deleteAll: '删除所有数据',
  deleteTitle: '删除所有数据？',
  deleteMessage: '策略、牌靴、报告以及课程和练习进度将被永久删除。试用日期、订阅和语言设置会保留。',
  deleted: '所有数据已删除',
};
