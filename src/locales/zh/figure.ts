export const figure = {
  plain: '{{name}}的图形。',
  withHiddenEdges: '{{name}}的图形。被遮住的棱{{how}}：{{edges}}。',
  withHiddenArcs: '{{name}}的图形。圆 {{circles}} 被遮住的部分{{how}}。',
  drawn: { dashed: '画成虚线', dotted: '画成点线', none: '没有画出' },
  separator: '、',
  reset: '复位',
  labels: '字母',
  oblique: '斜二测',
} as const;
