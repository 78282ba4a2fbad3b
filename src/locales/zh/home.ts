export const home = {
  title: '立体几何',
  subtitle: '转一转，展开看，算出精确值',
  loading: '正在加载',
  problem: '粘贴题目，画出图形，算出答案',
  parts: {
    solids: { number: '第一部分', name: '几何体' },
    tools: { number: '第二部分', name: '专题工具' },
    appendix: { number: '附录', name: '场景与设置' },
  },
  trialRule: '专业版工具各可完整试用一次，退出即结束。',
  toolMenu: '工具',
  tools: {
    section: { name: '截面', about: '用平面截几何体，看形状、求面积' },
    measure: { name: '空间角与距离', about: '线线角、线面角、二面角与距离' },
    spheres: { name: '外接球与内切球', about: '找球心，逐步求出半径' },
    path: { name: '最短路径', about: '展开表面，化曲为直' },
    nets: { name: '正方体展开图', about: '十一种展开图与折叠测验' },
    views: { name: '三视图', about: '主视图、左视图与俯视图' },
    problems: { name: '例题', about: '二十四道题，附提示与解析' },
    classroom: { name: '课堂模式', about: '全屏演示、批注，导出图片和动画' },
  },
  notLoaded: {
    title: '加载失败',
    text: '这个页面未能加载，请检查网络后重试。如果仍然不行，请刷新网页。',
    slow: '仍在加载，请保持网络连接',
    notice: '加载失败，请检查网络后重试',
  },
  crash: {
    title: '出错了',
    text: '这个页面出了问题，无法继续显示。已保存的内容不受影响。',
    goHome: '返回首页',
  },
} as const;
