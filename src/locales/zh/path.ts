export const path = {
  overSurface: '沿表面的最短路径长',
  alongSide: '沿侧面的最短路径长',
  sideOnly: '这里只比较沿侧面的路径，经过底面的路径可能更短。',
  samePoint: '起点和终点重合，请换一个点。',
  unsupported: '最短路径适用于正方体、长方体、圆柱和圆锥，请选择其中一种。',

  unfolding: '沿棱{{edge}}展开',
  shortest: '最短',

  ends: '起点和终点',
  from: '起点',
  to: '终点',
  tapCorner: '点击图中的顶点，或在下面选择。',
  tapSide: '点击图中的侧面，或在下面选择。',
  generatrix: '在哪条母线上',
  generatrices: { same: '同一条母线', opposite: '对侧母线' },
  level: '在母线上的位置',
  levels: { base: '底面圆周', middle: '母线中点', top: '上底面圆周', apex: '顶点' },
  elsewhere: '其他位置',
  angle: '转过的角度',
  height: '高度占比',

  steps: {
    edge: '两点是同一条棱的端点，沿这条棱走最短：{{length}}。',
    diagonal: '两点在同一个面内，沿这个面的对角线走最短：{{length}}。',
    route: '把面{{first}}和面{{second}}沿棱{{edge}}展成一个平面，则{{length}}。',
    least: '两点之间线段最短。比较三种展开方式，最短路径长为{{length}}。',
    twoTie: '两点之间线段最短。有两种展开方式并列最短，最短路径长为{{length}}。',
    allTie: '两点之间线段最短。三种展开方式的结果相同，最短路径长为{{length}}。',

    generatrix: '两点在同一条母线上，沿母线走最短：{{length}}。',
    rectangle: '把侧面展开成矩形。两点绕轴相差{{turn}}，展开后的水平距离为{{across}}。',
    level: '两点高度相同，两点之间线段最短，所以{{length}}。',
    pythagoras: '两点的高度差为{{rise}}。两点之间线段最短，由勾股定理得{{length}}。',

    sector: '把侧面展开成扇形，母线长{{generatrix}}，则{{first}}，{{second}}。',
    sectorAngle: '两点绕轴相差{{turn}}，在展开图中{{angle}}。',
    rightAngle: '两点之间线段最短，由勾股定理得{{length}}。',
    cosines: '两点之间线段最短，由余弦定理得{{length}}。',
  },
} as const;
