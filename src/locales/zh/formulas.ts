export const formulas = {
  title: '公式与结果',
  cover: '遮住结果',
  covered: '{{name}}，结果已遮住，点按显示',
  reveal: '点按显示',
  surfaceOf: {
    prism: '表面积 {{equals}} 侧面积 {{plus}} 两个底面积',
    pyramid: '表面积 {{equals}} 侧面积 {{plus}} 底面积',
    frustum: '表面积 {{equals}} 侧面积 {{plus}} 下底面积 {{plus}} 上底面积',
  },
} as const;
