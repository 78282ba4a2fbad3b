// The vocabulary. Of two words that start alike, the longer comes first.

Head
  = Solid
  / Polygon
  / form:[锐直钝]? "二面角" name:(HalfPlanes / &Name / &("的" ("棱" / "两个"))) {
      return nominal('dihedral', { names: name ? [name] : [], form: { 锐: 'acute', 直: 'right', 钝: 'obtuse' }[form] });
    }
  / Sheet
  / "相邻" "的"? ("两" "个"?)? side:"侧"? "面" { return nominal(side ? 'adjacentSides' : 'adjacentFaces'); }
  / ("∠" / "角" &Name) { return nominal('angle'); }
  / ("向量" "→"? / "→") { return nominal('vector'); }
  / "它们" { return nominal('they'); }
  / ("它" / "其" !"中") { return nominal('it'); }
  / ("剩" [余下] / "余下") "的"? ("部分" / "几何体" / "多面体") { return nominal('remainder'); }
  / "截面" &Name { return nominal('face', { isSection: true }); }
  / "圆面" &(Point? [上内]) { return nominal('circle', { isDisc: true }); }
  / "直角顶点" { return nominal('rightCorner'); }
  / Everyday { return nominal('polyhedron'); }
  / noun:PartNoun { return nominal(noun); }

HalfPlanes = $([αβγ] "-" ([lam] / Point|2|) "-" [αβγ])

// What a cone's or a frustum's side is rolled from.
Sheet
  = @(
      "扇形" { return nominal('sector'); }
    / "半" "个"? "圆环" { return sectorOf('180'); }
    / "四分之一" "个"? "圆" [环面]? ![锥柱台周弧] { return sectorOf('90'); }
    / "半圆" ("形" / &Material) { return nominal('semicircle'); }
  ) Material?

Material = "的"? [硬薄]? ("纸" [片板] / "卡纸" / "彩纸" / "铁" [皮片板])

Solid
  = "内接" solid:SolidNoun { return { ...solid, inscribed: true }; }
  / solid:SolidNoun vessel:(("形状" / [形状])? "的"? @Everyday / [形状] { return false; })?
    !{ return solid.noun === 'box' && /烟囱|筒/.test(input); } {
      return vessel ? { ...solid, form: 'vessel' } : solid;
    }

SolidNoun
  = form:[正直斜]? count:Count? "棱" kind:[锥柱台] {
      const noun = { 锥: 'pyramid', 柱: 'prism', 台: 'frustum' }[kind];
      return nominal(noun, { count, form: { 正: 'regular', 直: 'right' }[form] });
    }
  / "圆" kind:[锥柱台] ("体" !"积")? { return nominal({ 锥: 'cone', 柱: 'cylinder', 台: 'coneFrustum' }[kind]); }
  / [正立] "方体" { return nominal('cube'); }
  / "长方体" { return nominal('box'); }
  / "平行六面体" { return nominal('parallelepiped'); }
  / "空间四边形" { return nominal('skewQuadrilateral'); }
  / regular:"正"? "四面体" { return nominal('tetrahedron', { form: regular && 'regular' }); }
  / "正八面体" !Name { return nominal('octahedron'); }
  / ([多五六七八] "面体" / "空间"? "几何体") { return nominal('polyhedron'); }
  / Classic
  / "外接球" { return nominal('circumsphere'); }
  / "内切球" { return nominal('insphere'); }
  / "棱切球" { return nominal('midsphere'); }
  / "球" !"心" ([体面] !"积")? { return nominal('sphere'); }

// The solids of the Nine Chapters, with the shape of their bases or of all their faces.
Classic
  = [“"]? @(
      "阳马" { return nominal('pyramid', { count: 4, shape: 'rectangle', hasUprightEdge: true }); }
    / "鳖臑" { return nominal('pyramid', { count: 3, faces: 'rightTriangle' }); }
    / "堑堵" { return nominal('prism', { count: 3, form: 'right', shape: 'rightTriangle' }); }
  ) [”"]?

// An everyday thing of that shape. True if it may lack a lid or a base.
Everyday
  = ([铁木石钢铜冰] [块料材] / "纸盒" / "纸箱" / "零件" / "模型" / "积木" / "魔方") { return false; }
  / "玻璃"? ("容器" / "缸" / [水油] [桶箱池杯槽缸] / "鱼缸" / "蓄水池" / "量杯" / "杯子" / "粮囤" / [沙麦谷] "堆" / "沙" "子"?
    / "帐篷" / "圣诞帽" / "生日帽" / "帽子" / "灯罩" / "纸筒" / "纸杯" / "漏斗" / "烟囱" "帽"? / "纸帽" / "筒") { return true; }

Polygon
  = inscribed:"内接"? shape:Shape Material? {
      return nominal('polygon', { shape: shape[0], count: shape[1], inscribed: inscribed !== null });
    }
  / "锐角" ("三角形" / "△") { return nominal('polygon', { shape: 'polygon', count: 3, form: 'acute' }); }

Shape
  = shape:TriangleKind? ("三角形" / "△") { return [shape ?? 'polygon', 3]; }
  / "正方形" { return ['square', 4]; }
  / ("矩形" / "长方形") { return ['rectangle', 4]; }
  / "菱形" { return ['rhombus', 4]; }
  / "平行四边形" { return ['parallelogram', 4]; }
  / "直角梯形" { return ['rightTrapezoid', 4]; }
  / "等腰梯形" { return ['isoscelesTrapezoid', 4]; }
  / "梯形" { return ['trapezoid', 4]; }
  / "平面"? "凸"? regular:"正"? count:Count "边形" { return [regular ? 'regular' : 'polygon', count]; }

TriangleKind
  = ("等边" / "正") { return 'equilateralTriangle'; }
  / "等腰" ("直角" / "Rt") { return 'isoscelesRightTriangle'; }
  / "等腰" { return 'isoscelesTriangle'; }
  / ("直角" / "Rt" / "RT") { return 'rightTriangle'; }

PartNoun
  = &[上下底两侧表平截面轴过展半对横] @SurfaceNoun !"积"
  / &[圆半外内扇弧劣直母弦轴旋球] @RoundNoun
  / &[异直线延反射侧底棱斜边腰体面对高深宽角平中交公] @LineNoun
  / PointNoun

SurfaceNoun
  = ("上" [、,]? "下" ("两" "个"?)? / "两") "底" ("面" !"积")? { return 'bases'; }
  / ("上底面" [和与、] "下底面" / "两个底面") &("的"? ("圆"? "的"? [半直] "径" / "边长" / "面积" / "周长") "长"? "分别") { return 'bases'; }
  / "上底" ("面" !"积")? { return 'top'; }
  / "下底" ("面" !"积")? { return 'base'; }
  / "底" ("面" / &"半径") { return 'base'; }
  / "侧面" "的"? "展开" ("图" "形"? / "后"? ("所"? "得" "到"? &("的"? "扇形"))?) { return 'net'; }
  / "侧面" { return 'lateralFace'; }
  / "对角面" { return 'diagonalPlane'; }
  / "横截面" { return 'crossSection'; }
  / "表面" { return 'surface'; }
  / ("轴截面" / "过轴" Name? "的截面") { return 'axialSection'; }
  / ("平行" / "半")? "平面" !"角" { return 'plane'; }
  / ("截面圆" !"心" / "截面" ("图形" / "多边形") !Name / "截"? "面" !"对角线") { return 'face'; }

RoundNoun
  = "圆心" !"角" { return 'circleCentre'; }
  / "球心" { return 'sphereCentre'; }
  / "外接圆" { return 'circumcircle'; }
  / "内切圆" { return 'incircle'; }
  / "半圆" ("弧" / "周" / "面" !"积")? { return 'semicircle'; }
  / [圆劣]? "弧" { return 'arc'; }
  / "圆" !"心" ("周" !"长" / "面" !"积")? { return 'circle'; }
  / "扇" [形环] { return 'sector'; }
  / "直径" { return 'diameter'; }
  / "半径" { return 'radius'; }
  / "母线" { return 'generatrix'; }
  / "弦" { return 'chord'; }
  / "旋转"? "轴" { return 'axis'; }

LineNoun
  = "异面"? "直线" { return 'line'; }
  / "线段" { return 'segment'; }
  / "反向延长线" { return 'backExtension'; }
  / "射线" { return 'ray'; }
  / "延长线" { return 'extension'; }
  / "侧棱" { return 'lateralEdge'; }
  / "底" [边棱] { return 'baseEdge'; }
  / "棱" { return 'edge'; }
  / ("公共" "的"?)? "斜边" { return 'hypotenuse'; }
  / "斜高" { return 'slantHeight'; }
  / ("直角边" / "腰") { return 'leg'; }
  / "边" { return 'side'; }
  / "体对角线" { return 'spaceDiagonal'; }
  / "面对角线" { return 'faceDiagonal'; }
  / "对角线" { return 'diagonal'; }
  / [高深] [线度]? { return 'height'; }
  / "宽" { return 'width'; }
  / "角"? "平分线" { return 'bisector'; }
  / "中线" { return 'median'; }
  / "交线" { return 'commonLine'; }

PointNoun
  = [动定]? "点" { return 'point'; }
  / "顶点" { return 'vertex'; }
  / "垂足" { return 'foot'; }
  / Centre

Centre
  = "中心" { return 'centre'; }
  / "重心" { return 'centroid'; }
  / "外心" { return 'circumcentre'; }
  / "内心" { return 'incentre'; }
  / "垂心" { return 'orthocentre'; }

MeasureNoun = noun:MeasureWord { return nominal(noun, noun === 'angleBetween' && /锐|小|夹角/.test(text()) ? { form: 'acute' } : {}); }

MeasureWord
  = "所" [成夹] "的"? "钝二面角" { return 'obtuseBetween'; }
  / "所" [形构]? [成夹] "的"? "二面角" { return 'dihedralBetween'; }
  / ("所" [形构]? [成夹] "的"? ("锐" / "较小" "的"?)? ([二线] "面" / "夹")? "角" / "夹角" / "锐二面角" !Name) { return 'angleBetween'; }
  / ("长" !"方" "度"? / "模" "长"?) { return 'length'; }
  / "周长" { return 'perimeter'; }
  / [表全] "面积" { return 'surfaceArea'; }
  / "侧面积" { return 'lateralArea'; }
  / ("底" / "占地") "面积" { return 'baseArea'; }
  / "面积" { return 'area'; }
  / [体容] "积" { return 'volume'; }
  / "距离" { return 'distance'; }
  / "圆心角" { return 'sectorAngle'; }
  / "顶角" { return 'apexAngle'; }
  / "底角" { return 'baseAngle'; }
