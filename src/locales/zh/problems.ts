export const problems = {
  levels: { middle: '初中', high: '高中' },
  numbered: '第 {{number}} 题',
  row: '{{number}}．{{title}}',
  status: { new: '未做', hintSeen: '已看提示', answered: '已看答案', solved: '已看解析' },
  parts: { hintSeen: '提示', answered: '答案', solved: '解析' },
  figure: '第 {{number}} 题的配图',
  solutionFigure: '解析的配图',
  reset: '重新做这道题',
  open: '在三维场景中查看',
} as const;
