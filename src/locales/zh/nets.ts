export const nets = {
  title: '正方体展开图',
  quiz: '测验',

  galleryIntro: '正方体的展开图共有 11 种，分为四类。点一个图形，看它怎样折起来。',
  families: { oneFourOne: '一四一型', twoThreeOne: '二三一型', twoTwoTwo: '二二二型', threeThree: '三三型' },
  tricks: '易错图形',
  tricksIntro: '这些图形也由六个正方形连成，却折不成正方体。',
  group: '{{name}}（{{size}} 种）',
  tile: '{{name}}，第 {{place}} 种',
  described: '{{name}}。{{layout}}',
  shape: '六个正方形（{{layout}}）',
  layout: '从上到下，每行的正方形依次在{{rows}}',
  row: '第 {{columns}} 列',
  columnSeparator: '、',
  rowSeparator: '；',

  fold: '折叠',
  unfold: '展开',
  folds: '能折成正方体',
  doesNotFold: '不能折成正方体',
  inFamily: '它是{{family}}展开图。',
  pairsAlike: '颜色和记号都相同的两个面是相对面。',
  doubledAndMissing: '打叉的黄色正方形折起后两两重叠，正方体还缺 {{missing}} 个面，折完后用红框和问号标出。',
  flaws: {
    block:
      '图中有“田”字形：四个正方形围着同一个点，而正方体的一个顶点处只有三个面。这样的图形不剪开就折不起来，动画中剪开了“田”字里的缝。',
    longRow: '图中有五个正方形连成一排：绕正方体一周只要四个面，第五个必与第一个重叠。',
    notch: '图中有“凹”字形：缺口两侧的正方形会折到同一个面上。',
  },

  question: '这个图形能折成正方体吗？',
  yes: '能折成',
  no: '不能折成',
  correct: '回答正确',
  incorrect: '回答错误',
  next: '下一题',
  score: '已答 {{answered}} 题，答对 {{correct}} 题',
} as const;
