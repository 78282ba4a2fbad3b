export const viewer = {
  named: '{{name}} {{formula}}',
  sizes: '{{solid}}：{{list}}',
  readOnly: '这个场景来自专业版工具，现在只能查看。',
  unlock: '解锁专业版，继续编辑',
} as const;
