export const common = {
  back: '返回',
  close: '关闭',
  cancel: '取消',
  both: '{{first}}{{second}}',
  step: '（{{step}}）',
  steps: '步骤',
} as const;
