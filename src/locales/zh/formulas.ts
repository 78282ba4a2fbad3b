export const formulas = {
  title: '公式与结果',
  cover: '遮住结果',
  covered: '{{name}}，结果已遮住，点按显示',
  reveal: '点按显示',
  given: '已知',
  give: '设为已知',
  giveNamed: '把{{name}}设为已知',
  otherGivens: '也可设为已知：',
  solved: '由{{formulas}}，得 {{equations}}，解得 {{results}}。',
  oneOfSeveral: '符合条件的解不止一组，这里取图中的一组。',
  surfaceOf: {
    prism: '表面积 {{equals}} 侧面积 {{plus}} 两个底面积',
    pyramid: '表面积 {{equals}} 侧面积 {{plus}} 底面积',
    frustum: '表面积 {{equals}} 侧面积 {{plus}} 下底面积 {{plus}} 上底面积',
  },
} as const;
