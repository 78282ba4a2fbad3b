export const picking = {
  isMidpoint: '{{point}} 是 {{line}} 的中点。',
  divides: '{{point}} 在 {{line}} 上，且 {{ratio}}。',

  point: '{{point}}',
  midpointOf: '{{line}} 中点',
  nearEnd: '{{line}} 上靠近 {{end}}',

  picked: '已选：{{points}}',
  nonePicked: '还没有选点',
  ratio: '分点',
  halves: '中点',
  thirds: '三等分点',
  quarters: '四等分点',
  otherRatio: '其他比例',
  firstPart: '比的前项',
  secondPart: '比的后项',
  less: '减小{{name}}',
  more: '增大{{name}}',
  undo: '撤销',
  clear: '重新选点',
  showList: '从列表选点',
  hideList: '收起列表',
} as const;
