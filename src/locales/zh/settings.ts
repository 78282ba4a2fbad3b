export const settings = {
  title: '设置',
  labelStyle: '顶点字母',
  labels: { subscript: '加下标', prime: '加撇号' },
  labelExample: '例如正方体',
  hiddenStyle: '被遮挡的棱',
  hidden: { dashed: '虚线', dotted: '点线', none: '不画' },
  privacy: '隐私',
  privacyText:
    '本应用不收集任何数据，也不需要账号。场景、练习记录和设置只保存在这台设备上。付款由应用商店处理，本应用不会接触你的支付信息。',
} as const;
