export const views = {
  title: '三视图',
  /** Drawn into the figure, so the glyph table holds their outlines. */
  captions: { front: '主视图', left: '左视图', top: '俯视图', solid: '直观图' },
  figure: '{{solid}}的三视图：左上是主视图，右上是左视图，左下是俯视图',
  turned: '按当前朝向投影',
  uprightNote: '几何体按标准位置摆放，从正面、左面和上面观察。多面体的正面用蓝色箭头标出。',
  turnedNote: '以直观图的观察方向为正面。拖动图形可以转动几何体，接近正对时会自动对正。',
  dimensions: '标尺寸和对应线',
  guides: '浅蓝色细线连起三个视图中对应的位置，宽度经右下角的斜线转到左视图。',
  onlyFixed: '条件没有确定的尺寸不标出。',
  ownPoints: '蓝点是所取的点在各个视图中的位置。',
  noOwnLines: '连线和所作的平面不是轮廓线，三视图中不画。',
  rule: '主视图与俯视图长对正，主视图与左视图高平齐，俯视图与左视图宽相等。',
  lines: '看得见的轮廓线画成实线，看不见的画成虚线。',
} as const;
