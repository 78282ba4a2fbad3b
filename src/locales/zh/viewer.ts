export const viewer = {
  reason: '{{says}}：{{formula}}',
  named: '{{name}} {{formula}}',
  sizes: '{{solid}}：{{list}}',
  readOnly: '这个场景来自专业版工具，现在只能查看。',
  unlock: '解锁专业版，继续编辑',

  equalBases: '上、下底面全等，这时它是{{solid}}。',
  show: '显示方式',
  ways: { solid: '立体图', revolving: '旋转生成', axial: '轴截面' },
  revolve: '旋转',
  revolveBack: '转回',
  revolving: {
    cylinder: '矩形绕它的一边所在的直线旋转一周，得到圆柱。',
    cone: '直角三角形绕它的一条直角边所在的直线旋转一周，得到圆锥。',
    coneFrustum: '直角梯形绕垂直于底边的腰所在的直线旋转一周，得到圆台。',
    sphere: '半圆面绕它的直径所在的直线旋转一周，得到球。',
    torus: '圆面绕同一平面内与它相离的直线旋转一周，得到圆环体。',
  },
  axial: {
    cylinder: '圆柱的轴截面是矩形，相邻两边是底面直径和母线。',
    cone: '圆锥的轴截面是等腰三角形，底边是底面直径，腰是母线。',
    coneFrustum: '圆台的轴截面是等腰梯形，两底是两个底面的直径，腰是母线。',
    sphere: '球的轴截面是大圆，它的半径就是球的半径。',
    torus: '圆环体的轴截面是两个等圆。',
  },
} as const;
