export const formulas = {
  title: '公式与结果',
  cover: '遮住结果',
  covered: '{{name}}，结果已遮住，点按显示',
  reveal: '点按显示',
} as const;
