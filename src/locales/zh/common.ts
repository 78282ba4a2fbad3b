export const common = {
  back: '返回',
  close: '关闭',
  cancel: '取消',
  both: '{{first}}{{second}}',
  listed: '{{first}}，{{second}}',
  series: '{{first}}、{{second}}',
  keptSize: '仍按 {{size}} 计算',
  showAll: '全部',
  undo: '撤销',
  redo: '重做',
  step: '（{{step}}）',
  steps: '步骤',
} as const;
