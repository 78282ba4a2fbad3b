export const common = {
  back: '返回',
  close: '关闭',
  cancel: '取消',
  both: '{{first}}{{second}}',
  listed: '{{first}}，{{second}}',
  undo: '撤销',
  redo: '重做',
  step: '（{{step}}）',
  steps: '步骤',
} as const;
