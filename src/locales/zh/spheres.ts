export const spheres = {
  choose: '球的种类',
  circumscribed: '外接球',
  inscribed: '内切球',
  radius: '半径 {{symbol}}',
  area: '表面积 {{symbol}}',
  volume: '体积 {{symbol}}',

  torusHasNone: '圆环体中间有孔，既没有外接球，也没有内切球。',
  noneCircumscribed: '没有外接球：找不到一个点到所有顶点的距离都相等。',
  noneInscribed: '没有内切球：找不到一个点到所有面的距离都相等。',
  heightNotDiameter: '没有内切球：高是 {{height}}，底面直径是 {{diameter}}，两者相等时才有内切球。',
  heightNotInnerDiameter: '没有内切球：高是 {{height}}，底面内切圆的直径是 {{diameter}}，两者相等时才有内切球。',

  centreOf: { round: '圆心', regular: '中心', cyclic: '外接圆圆心' },
  base: '设底面的{{centre}}为 {{point}}，则高 {{equation}}。',
  bases: '设下、上底面的{{centre}}分别为 {{bottom}}、{{top}}，则 {{equation}}。',
  baseRadius: '在底面圆周上取一点 {{point}}，则 {{equation}}。',
  baseCircumradius: '底面外接圆的半径 {{equation}}。',
  baseApothem: '取 {{side}} 的中点 {{point}}，则底面内切圆的半径 {{equation}}。',
  slantHeight: '斜高 {{equation}}。',
  generatrix: '母线 {{equation}}。',

  diagonalIsDiameter:
    '体对角线 {{diagonal}} 的中点 {{center}} 到各顶点的距离相等，所以它是球心，{{diagonal}} 是球的直径。',
  centerHalfway: '由对称性，球心 {{center}} 是 {{axis}} 的中点，{{equation}}。',
  centerInside: '因为 {{comparison}}，所以球心 {{center}} 在线段 {{axis}} 上。设 {{radii}}，则 {{gap}}。',
  centerOutside:
    '因为 {{comparison}}，所以球心 {{center}} 在 {{axis}} 的延长线上，位于几何体外。设 {{radii}}，则 {{gap}}。',
  centerOnBase: '因为 {{radii}}，所以点 {{center}} 就是球心，{{equation}}。',
  equalDistances: '球心 {{center}} 到各顶点的距离相等，由此确定它的位置，得 {{equation}}。',
  equalDistancesToFaces: '球心 {{center}} 到两个底面和侧面的距离相等，由此确定它的位置，得 {{equation}}。',
  byVolume:
    '连接球心 {{center}} 与各顶点，把几何体分成高都等于半径的棱锥，所以半径等于体积的三倍除以表面积：{{equation}}。',
  inRightTriangle: '在 Rt{{triangle}} 中，{{equation}}。',
  solveInRightTriangle: '在 Rt{{triangle}} 中，{{equation}}，解得 {{result}}。',

  touchesBases: '球与两个底面都相切，由对称性，球心 {{center}} 是 {{axis}} 的中点，{{equation}}。',
  perpendicularToSide: '过点 {{center}} 向侧面作垂线，垂足为 {{foot}}，则四边形 {{rectangle}} 是矩形，{{equation}}。',
  touchesAll: '因为 {{equality}}，所以这个球与底面、侧面都相切，{{equation}}。',
  touchesSlant: '由对称性，球心 {{center}} 在 {{axis}} 上。设球与侧面相切于 {{slant}} 上的点 {{foot}}，则 {{radii}}。',
  similar: 'Rt{{small}} 与 Rt{{large}} 相似，所以 {{ratios}}，即 {{equation}}，解得 {{result}}。',

  itself: '球的外接球和内切球都是它本身，球心为 {{center}}，{{equation}}。',
  so: '所以 {{equation}}。',
  areaAndVolume: '球的表面积 {{area}}，体积 {{volume}}。',
} as const;
