export const settings = {
  title: '设置',
  labelStyle: '顶点字母',
  labels: { subscript: '加下标', prime: '加撇号' },
  labelExample: '例如正方体',
  hiddenStyle: '被遮挡的棱',
  hidden: { dashed: '虚线', dotted: '点线', none: '不画' },
  openPolicy: '在浏览器中查看隐私政策',
  policyNotOpened: '无法打开浏览器。隐私政策的网址是：{{url}}',
} as const;
