export const app = { name: '第三张牌', tagline: '百家乐规则训练与策略模拟' };

export const tabs = { learn: '学习', shoe: '牌靴', strategies: '策略', reports: '报告', settings: '设置' };

export const common = {
  back: '返回',
  close: '关闭',
  cancel: '取消',
  done: '完成',
  next: '下一项',
  save: '保存',
  new: '新建',
  delete: '删除',
  deleteItem: '删除{{name}}',
  retry: '重试',
  loading: '加载中',
  name: '名称',
  yes: '是',
  no: '否',
  noLimit: '不限',
  position: '{{position, number}} / {{total, number}}',
  increase: '增加：{{label}}',
  decrease: '减少：{{label}}',
  clearSelection: '清除选择',
  discard: '放弃',
  discardTitle: '放弃修改？',
  discardMessage: '你在这里填写的内容尚未保存。',
};

export const dates = {
  yesterday: '昨天',
  today: '今天',
  tomorrow: '明天',
  dayPattern: 'M月d日',
  dayAndYearPattern: 'yyyy年M月d日',
  dateAndTime: '{{date}} {{time}}',
};

export const deletion = {
  titles: { strategies: '删除“{{name}}”？', runs: '删除“{{name}}”的报告？', shoes: '删除“{{name}}”？' },
  messages: {
    strategies: '删除后无法恢复，已有的报告会保留。',
    runs: '删除后无法恢复，策略本身会保留。',
    shoes: '删除后无法恢复，用到这靴牌的报告会保留。',
  },
  done: '已删除',
};

export const errors = {
  storage: '未能保存。请清理设备存储空间后重试。',
  unexpected: '出了点问题，请重试。',
  loadFailedTitle: '无法读取数据',
  loadFailedMessage: '没有任何内容被修改或删除。',
  unreadable_one: '有 1 项数据已损坏，或需要更新版本的应用才能读取。该数据已保留。',
  unreadable_other: '有 {{count}} 项数据已损坏，或需要更新版本的应用才能读取。这些数据已保留。',
  crashTitle: '此页面无法显示',
  crashMessage: '已保存的内容都还在你的设备上。',
  crashAction: '回到首页',
};

export const inputErrors = {
  required: '此项不能为空。',
  not_a_number: '请输入数字，例如 5 或 2.5。',
  not_whole: '请输入整数，不要带小数点。',
  negative: '不能为负数。',
  bad_grouping: '请每三位分隔（如 1,000），或不分隔。',
  too_many_decimals: '最多两位小数。',
  tie_in_pattern: '顺序中只能有庄和闲，不能有和局。',
  name_taken: '已有同名的策略。',
  duplicate_trigger: '已有相同的触发条件。',
  missing_step: '指向的步骤不存在。',
  passphrase_mismatch: '两次输入的密码不一致。',
  unexpected_character: '无法识别第 {{position, number}} 个字符“{{character}}”。',
  too_small: '不能小于 {{limit, number}}。',
  too_large: '不能大于 {{limit, number}}。',
  too_short: '至少 {{limit, number}} 个字符。',
  too_long: '最多 {{limit, number}} 个字符。',
  too_few_entries: '至少 {{limit, number}} 项。',
  too_many_entries: '最多 {{limit, number}} 项。',
  too_many_results: '结果太多：本靴最多还能添加 {{limit, number}} 局。',
  unit_above_bankroll: '不能超过初始资金（{{limit, number}}）。',
  stop_loss_not_below_bankroll: '必须小于初始资金（{{limit, number}}）。',
  session_above_shoe_count: '不能超过总靴数（{{limit, number}}）。',
};
