// What is said of a subject.

Predicate
  = sign:[=<>≤≥] object:Term { return { verb: sign, object, sign: true }; }
  / "≌" object:Object { return { verb: 'congruent', object: [object] }; }
  / "∥=" object:Object { return { verb: 'parallelAndEqual', object: [object] }; }
  / "⊥" object:Objects at:At? { return { verb: 'perpendicular', object, at, sign: true }; }
  / "∥" object:Objects { return { verb: 'parallel', object, sign: true }; }
  / "∩" object:Object "=" "点"? at:(Name / Letter) { return { verb: 'meet', object: [object], at: [at] }; }
  / "∈" open:[[(] low:Sum "," high:Sum close:[\])] { return { verb: open + close === '()' ? 'strictlyBetween' : 'between', object: [low, high] }; }
  / sign:[∈⊂∉] object:Object { return { verb: sign === '∉' ? 'off' : 'on', object: [object] }; }
  / before:Adverbs predicate:Verbal { return { ...predicate, manner: predicate.manner || before }; }

// How they pair things up, if they do.
Adverbs
  = words:$("分别" / "依次" / "在数值上" / "的数值" / "彼此" / "保持" / "刚好" / "两两" / "互相" / "相互" / "恰好" / "正好" / "始终" / [均都也恰全])* {
      return /分别|依次/.test(words) ? 'inTurn' : /两两|互|彼此/.test(words) ? 'mutually' : null;
    }

Verbal
  = Is kind:[锐直钝] "二面"? "角" ![三梯△] {
      return { verb: { 锐: '<', 直: '=', 钝: '>' }[kind], object: [degrees('90')] };
    }
  / [为是] "异面直线" !Name { return { verb: 'skew', object: [] }; }
  / ("落"? "在" / [运移] "动"? [到至] / "位于") object:Located &{ return object[0].of.length > 0; } ("处" / "的"? "位置" / &"时" / !.) { return { verb: 'be', object }; }
  / [为是] object:Objects verb:Side "的" Count "个"? "点" { return { verb, object }; }
  / [为是] object:Terms { return { verb: 'be', object }; }
  / "占" object:Term &{ return object[0].times; } { return { verb: '=', object }; }
  / "等于" object:Terms { return { verb: '=', object }; }
  / [与和跟] object:Objects manner:Adverbs predicate:Mutual { return { ...predicate, object, manner }; }
  / "平行且等于" object:Objects { return { verb: 'parallelAndEqual', object }; }
  / "垂直平分" object:Objects { return { verb: 'bisectAtRightAngles', object }; }
  / "垂直" "于"? object:Objects at:At? { return { verb: 'perpendicular', object, at }; }
  / "平行" "于"? object:Objects { return { verb: 'parallel', object }; }
  / predicate:Mutual { return { ...predicate, object: [] }; }
  / "不在" object:Objects Within { return { verb: 'off', object }; }
  / ("到达" / "变为" / "落在" / "折到" / "移到" / [到至] / "重合" [于为] / "的"? "对应" "的"? "点为" / "重合后"? "的点"? "仍"? "记为" ![SVR]) "一"? points:Points ("的"? "位置" / "处" / !.) {
      return { verb: 'arrive', object: points.map(named) };
    }
  / ("在" / "位于" / "落在") object:Objects verb:Within ("运动" / "移动" / "滑动")? { return { verb, object }; }
  / "经"? "过" object:Terms { return { verb: 'through', object }; }
  / "比" object:Term more:[大多小少] amount:Sum { return { verb: '大多'.includes(more) ? 'exceed' : 'fallShort', object, amount }; }
  / "大于" object:Term { return { verb: '>', object }; }
  / "小于" object:Term { return { verb: '<', object }; }
  / "记" [为作] object:Terms { return { verb: 'be', object }; }
  / "平分" object:Objects { return { verb: 'bisect', object }; }
  / "交" object:Objects "分别"? at:At { return { verb: 'meet', object, at }; }
  / "内切于" object:Objects { return { verb: 'tangent', object }; }
  / "相差" amount:Sum { return { verb: 'differ', object: [], amount }; }
  / "内接于" object:Objects { return { verb: 'inscribed', object }; }
  / "靠近" object:Objects { return { verb: 'near', object }; }
  / &[0-9√(] amount:Sum { return { verb: '=', object: [amount] }; }

// What is said of several things together.
Mutual
  = "垂直" { return { verb: 'perpendicular' }; }
  / "平行且相等" { return { verb: 'parallelAndEqual' }; }
  / "平行" { return { verb: 'parallel' }; }
  / ("相等" / "相同" / "等长") { return { verb: 'same' }; }
  / ("共面" / "在同一" "个"? "平面" [内上]) { return { verb: 'coplanar' }; }
  / ("异面" / "不共面" / "不在同一" "个"? "平面" [内上]) { return { verb: 'skew' }; }
  / ("共线" / "在同一" "条"? "直线上") { return { verb: 'collinear' }; }
  / "重合" ![于为] { return { verb: 'arrive' }; }
  / ("等底" "、"? "等高" / "同底等高") { return { verb: 'sameBaseAndHeight' }; }
  / "等底" { return { verb: 'sameBase' }; }
  / "等高" { return { verb: 'sameHeight' }; }
  / "相切" { return { verb: 'tangent' }; }
  / "相"? "交" at:At { return { verb: 'meet', at }; }
  / "成" amount:Sum "的"? "二面"? "角" { return { verb: 'makeAngle', amount }; }
  / "可以"? ("通过" / "由") source:Object ("以" Object "为轴" / "绕" Object) "旋转" "而"? "得到" {
      return { verb: 'turned', amount: source };
    }

Within
  = "边"? "上" { return 'on'; }
  / "的"? "内" "部"? { return 'in'; }
  / "外" { return 'off'; }
  / Side

Side
  = "的"? [两异] "侧" { return 'oppositeSides'; }
  / "的"? "同" "一"? "侧" { return 'sameSide'; }

At = "于" "一"? @(Points / "直线"? line:(Name / Letter) { return [line]; })
