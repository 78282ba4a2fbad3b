// One clause of normalised text, as the statements of syntax.ts. `npm run grammar` compiles this folder.

{{
const nominal = (noun, more) => ({ kind: 'nominal', noun, names: [], of: [], ...more });
const named = (name) => nominal(undefined, { names: [name] });
/** Letters alone, which name a solid if they have its hyphen. */
const lettered = (name) =>
  nominal(/^[^-]+-[^-]{3,}$/.test(name) ? (/^.[\d′]?-/.test(name) ? 'pyramid' : 'polyhedron') : undefined, { names: [name] });
const number = (text) => ({ kind: 'number', text });
const degrees = (text) => ({ kind: 'measured', amount: number(text), unit: 'degree' });
const operation = (sign, ...of) => ({ kind: 'operation', sign, of });
const relation = (subject, verb, object) => ({ kind: 'relation', subject, predicates: [{ verb, object }] });
const sectorOf = (size) => nominal('sector', { where: [relation([nominal('sectorAngle')], '=', [degrees(size)])] });
const planeThrough = (name, predicates) =>
  nominal('plane', { names: name ? [name] : [], where: [{ kind: 'relation', subject: null, predicates }] });
/** 用它围成一个圆锥 speaks of the cone that its sector has already brought in. */
function rolled(sheet, solid) {
  const isKnown = sheet.noun === 'it' || sheet.article === 'the';
  const net = nominal('net', { of: [isKnown ? { ...solid, article: 'the' } : solid] });
  return [relation([net], 'be', [sheet.noun === 'it' ? nominal('sector') : sheet]), { kind: 'rolled' }];
}
/** Hangs each step on the one before it, and the first on the owners. */
const chain = (owners, steps) => steps.reduce((of, step) => [{ ...step, of }], owners);
}}

Clause
  = first:Step rest:(&Joint @Step)* { return [first, ...rest].flat(); }

// What joins statements without a comma.
Joint = [且并使则求若] / "满足" / "得" / "形成" / "所" / "那么" / &{ return '中时后'.includes(input[offset() - 1]); } [^点的]

Step
  = leads:Lead* body:Statement Tail* { return [...leads.flat(), ...body]; }
  / leads:Lead+ !. { return leads.flat(); }

// Words that open a statement.
Lead
  = ("求证" / "证明" !"你") ":"? { return [{ kind: 'prove' }]; }
  / "求" (":" / !.) { return [{ kind: 'list' }]; }
  / ("若" / "如果" / "假设" / "当" / "设" / "已知") ":"? { return [{ kind: 'suppose' }]; }
  / "在" "第"? "(" [^)]+ ")" "问"? "的"? ("条件" / "前提") "下" { return []; }
  / ("在" "原"? FirstPicture "中" / "在原图中" / "如" FirstPicture "所示"? !.) { return [{ kind: 'firstPicture' }]; }
  / "在"? Picture "中"? ":"? !"的" { return []; }
  / "在"? Unlettered "中" { return []; }
  / "在" of:Terms "中" !"点" { return [{ kind: 'mention', of }]; }
  / ("判断" / "探究" / "问") ":"? &{ return /是否|能否|多[少大长]|[何几□]|[为是]$/.test(input); } { return []; }
  / ("并且" / "否则" / "存在的话" / "在其" [中内] "部"? / "而且" / "使得" / "满足" / "其中" !("点" ![A-Z]) / "那么" / "此时" / "同时" / "这里" / "请你" / "现有" / ("小" [明红华亮丽刚] / "某同学") &[用将把] / ("存在" / "有") &("一" "个"? "球" Point? "与")
    / "在"? "空间" ("直角坐标系" ("O" "-"? "xyz")?)? "中" / "从里面量" "得"? / "量得" / "测得"
    / "在"? [翻折] [折叠起纸] ("后" ![的得] / "的"? "过程中") / [且并使则又而记请试再现有即令] / "能" &"使") ":"? { return []; }

Picture = ("如" [下右左上]? / [下右左上])? "图" ([0-9]+ ("-" [0-9]+)* / [①-⑳甲乙丙] / [一二] !"个")? "所示"? ("是" / "为")?

FirstPicture = "图" [1①甲一]

// A solid that only the picture shows.
Unlettered = (Picture "中"? "的"? / "一个")? ("空间"? "几何体" / [多五六] "面体" / ("立体" / "空间")? "图形") ![A-Z]

Tail = [时后] / Picture

Statement
  = Idle { return []; }
  / Coordinates
  / Question
  / Construction
  / Fold
  / subject:(Terms / GoingOn) rest:AfterSubject { return rest(subject); }
  / predicates:Predicate+ { return [{ kind: 'relation', subject: null, predicates }]; }

Coordinates
  = "点"? point:Point "(" of:Sum|3, ","| ")" more:([、和] @Coordinates)? { return [{ kind: 'coordinates', point, of }, ...(more ?? [])]; }

// 与底面所成的角, of the line that was measured last.
GoingOn
  = [与和] other:Object angle:Measure &{ return angle.noun === 'angleBetween'; } steps:Function* {
      return chain([other], [angle, ...steps]);
    }

AfterSubject
  = unit:Blank { return (of) => [{ kind: 'ask', of, unit }]; }
  / [为是] whole:Term "的" ("几倍" / "多少倍" / "□倍" / "几分之几") { return (of) => [{ kind: 'askShare', of: [...of, ...whole] }]; }
  / verb:Within asked:ThereIs point:Located { return (place) => [...asked, relation(point, verb, place)]; }
  / ("是否" [为是] / "是不是") "定值" { return (of) => [{ kind: 'ask', of }]; }
  / ("分别"? &"满足" / "变化" / "运动" ![到至]) { return (of) => [{ kind: 'join', of }]; }
  / about:Hinge result:Folding { return (what) => [{ kind: 'fold', what, about, ...result }]; }
  / ("有" / "存在") "一个"? &("内切球" / "外接球") ball:Described { return (of) => [{ kind: 'join', of: [{ ...ball, of }] }]; }
  / "有" ("一" "条"?)? "公共" "的"? "边" Name { return (of) => [{ kind: 'join', of }]; }
  / "被" LevelPlane "所"? "截" ![得去成] { return (of) => [{ kind: 'truncate', of }]; }
  / solid:Rolled !"的" { return (sheets) => sheets.flatMap((sheet) => rolled(sheet, solid)); }
  / axis:Revolving { return (what) => [{ kind: 'revolve', what, axis }]; }
  / "是否" predicate:Predicate {
      return (subject) => [{ kind: 'prove' }, { kind: 'relation', subject, predicates: [predicate] }];
    }
  / predicates:Predicate+ { return (subject) => [{ kind: 'relation', subject, predicates }]; }
  / ("中" !"点")? { return (of) => [{ kind: 'mention', of }]; }

// What is known to say nothing about the figure.
Idle
  = "不"? ("存在" / "是" / "能") (!. / &"求" / "请"? "说明理由")
  / ("说明" / "给出" / "写出") ("你的" / "其")? ("理由" / "证明" "过程"?) / "证明你的结论" / "加以证明"
  / ("分别"? "以" (!("建立" / "单位") [^=])+)? "建立" (!"坐标系" [^,=])* "坐标系" [A-Zxyz-]*
  / ("结果" / "答案" / "得数")? ("用" ("反三角" "函数"? "值"? / "含"? "π" "的式子"? / "根" [号式] / "分数" / "数值") "表示" / "保留" ("π" / "根号")) !.
  / "利"? "用" ("空间" / "基")? ("向量" / "坐标") "的"? ("方法" / "法" / "知识") ("求解" / "解答" / "解决") [^A-Z,]*
  / [a-c] "," [a-c] "," [a-c] [为是] [^A-Z,基]* "基" "底"?
  / "以" Object "为底面" !.
  / (Article? Solid Name?)? ("存在且唯一" "确定"? / "唯一确定")
  / "不" ("含" / "包含" / "包括") ("线段" "的"?)? "端点" Points? / "端点除外" / ("含" / "包含" / "包括") ("端点" / "边界")
  / Points? ("不与" ("端点" Points? / Points) "重合" / "与" Points "不重合" / "异于" ("端点" / Name|1.., And| !. / Points)) !.
  / Letter|1.., And| "均"? ("为" ("常数" / "实数") / "∈R")
  / "求" "出"? ("该" / "此" / "这个") "定值"
  / ("得" "到"? / "形成" / "构成") (Unlettered / Picture !.)
  / ("补充" / "填") [在到] [^A-Z,]+ / "□" !. / "作答" / "解答" ("该" / "此")? "问"? "题"? !. / "问题" ":"? !.
  / ([从在] / "给出" / "有")? ("下列" / "下面" / "以下")? Count "个条件" ":"? !. / [从在] !.
  / [^《A-Z0-9,]* "《" [^》]+ "》" ("中" / "是" (!("名著" / "著作") [^,0-9])+ ("名著" / "著作")) !.
  / [^称A-Z]* "称" (!Classic [^A-Z,])* Classic !.
  / ("π" / "圆周率") "的值"? "取" "值"? ValueOfPi / "取"? "π" [=≈] ValueOfPi
  / ("厚度" / "损耗" / "接缝" "处"?) "忽略"? "不计" / ("不计" / "忽略") ("厚度" / "损耗")
  / ("解答" / "回答" / "完成" / "求解") ("下列" / "以下") ("问题" / "各题")

// Only what meaning/survey.ts takes for π may be passed over here.
ValueOfPi = "3" ("." [0-9]|1..8|)? ![0-9./]

Question
  = ("确定" / "指出" / "说明" / "求" "出"? / "找出") "点"? point:Point "点"? place:("在" @Object "上")? "的位置" {
      return [...(place ? [relation([named(point)], 'on', [place])] : []), { kind: 'askPosition', point }];
    }
  / point:OnePoint ("在" / "位于") ("何处" / ("什么" / "何") "位置") { return [{ kind: 'askPosition', point }]; }
  / ("用" ("向量" / "基底")? [^\u4e00-\u9fff=]+ "来"? "表示" [^,=求\u4e00-\u9fff]* ("向量" [^,=\u4e00-\u9fff]+)?
    / ("求" / "写出") Objects "的" "一个"? ("法向量" / "坐标")) { return [{ kind: 'askOther' }]; }
  / "分别"? ("求" "出"? / "计算" / "写出" / "确定") ":"? ("此时" / [翻折] [折叠起纸] "后" "的"?)? of:Terms unit:Blank? {
      return [{ kind: 'ask', of, unit }];
    }
  / ("能否" / "分别")? "在" place:Objects verb:Within ","? asked:ThereIs point:Term { return [...asked, relation(point, verb, place)]; }
  / &("是否"? "存在") asked:ThereIs of:Terms { return [...asked, { kind: 'join', of }]; }
  / [从在这中] [^选A-Z]* "选" [择取]? "出"? count:Count "个" [^A-Z求,]* { return [{ kind: 'choose', count }]; }

ThereIs
  = "是否存在" "这样的"? Elsewhere? { return [{ kind: 'exists' }]; }
  / "存在" Elsewhere? { return [{ kind: 'thereIs' }]; }
  / ("分别" / "各")? ("有" / "任"? "取" / "找" [到出]? / "确定") { return []; }

Elsewhere = (("异于" / "不同于") ("端点" / Points) / "不与" ("端点" / Points) "重合") "的"?

// The end of a question that has no 求. It gives the unit that is asked for.
Blank
  = "分别"? Is? ("□" / "多少" / "多大" / "多长" / "何值" / "几") [度°]? @Unit? "□"?
  / "分别"? Is !. { return null; }

Is = "为" / "是" / "等于" / "="

Construction
  = "分别"? ("连" [接结]? / "取") of:Terms predicates:Predicate* {
      return [predicates.length > 0 ? { kind: 'relation', subject: of, predicates } : { kind: 'join', of }];
    }
  / through:Passing "作" (Article? Solid Name? "的")? "一个"? more:(@(@Direction "的")? ("平面" / "截面") / line:Object "的垂面" { return { verb: 'perpendicular', object: [line] }; })
    name:OwnName? predicates:Predicate* {
      const plane = planeThrough(name, more ? [...through, more] : through);
      return [{ kind: 'relation', subject: [{ ...plane, noun: /作.*截面/.test(text()) ? 'face' : 'plane' }], predicates }];
    }
  / "过" from:OnePoint "作" onto:Object "的垂线" Name? "," "垂足" [为是] foot:OnePoint {
      return [{ kind: 'join', of: [nominal('projection', { of: [named(from)], onto: [onto], names: [foot] })] }];
    }
  / "过" from:OnePoint "作" model:Object "的" kind:("垂" / "平行") "线" Name? ","? "交" other:Object "于" at:OnePoint {
      const line = [named(from + at)];
      const meets = { verb: 'meet', object: [other], at: [at] };
      return [{ kind: 'relation', subject: line, predicates: [meets] }, relation(line, kind === '垂' ? 'perpendicular' : 'parallel', [model])];
    }
  / "延长" predicate:Predicate { return [{ kind: 'relation', subject: null, predicates: [predicate] }]; }
  / "平面" name:$[αβγ] through:Passing { return [{ kind: 'join', of: [planeThrough(name, through)] }]; }
  / ("在" Object "内")? ("过" Points)? "作" subject:Terms predicates:Predicate+ { return [{ kind: 'relation', subject, predicates }]; }
  / "用" LevelPlane "去"? "截" solid:Described { return [{ kind: 'truncate', of: [solid] }]; }
  / "用" &("一个"? "经"? "过") plane:Described "去"? "截" solid:Described {
      return [{ kind: 'join', of: [nominal('section', { of: [plane], onto: [solid] })] }];
    }
  / "从中"? [挖截切] [去掉] !("的" / "小"? SolidNoun "的") of:Terms { return [{ kind: 'remove', of }]; }
  / "内接" !"于" solid:Described { return [{ kind: 'mention', of: [{ ...solid, inscribed: true }] }]; }
  / ("用" "一"? / "一") "个"? gap:([与距到离] "离"? "球心" "的"? "距离"? Is? @Sum "的")? "平面" "去"? "截" sphere:(Described / name:Name { return named(name); }) "的球面"? {
      const circle = nominal('section', { of: [named('α')], onto: [sphere] });
      const distance = nominal('distance', { of: [nominal('sphereCentre'), named('α')] });
      return [{ kind: 'join', of: [circle] }, ...(gap ? [relation([distance], '=', [gap])] : [])];
    }
  / "延长" line:Object [到至] points:Points {
      return [relation(points.map(named), 'on', [nominal('extension', { of: [line] })])];
    }
  / "延长" subject:Objects predicate:Predicate { return [{ kind: 'relation', subject, predicates: [predicate] }]; }
  / ("得到" / "形成" / "构成" / "得") !"的" "一个"? of:Terms {
      return [{ kind: 'mention', of: of.map((node) => ({ piece: 'made', ...node })) }];
    }

LevelPlane = ("一" "个"?)? ("平行于" ItsBase / "与" ItsBase "平行") "的平面"

ItsBase = ("其" / ("该" / "这个")? SolidNoun "的"?)? "底面"

Fold
  = "分别"? [将把] what:Objects about:Hinge result:Folding { return [{ kind: 'fold', what, about, ...result }]; }
  / about:Hinge ","? [将把] what:Objects result:Folding { return [{ kind: 'fold', what, about, ...result }]; }
  / about:Hinge result:Folding { return [{ kind: 'fold', what: [], about, ...result }]; }
  / [将把用] sheet:Described ("的"? "纸")? ","? solid:Rolled { return rolled(sheet, solid); }
  / AlongGeneratrix? [将把] side:Object AlongGeneratrix? ("剪开" ("并"? "展" [平开])? / "展开") {
      return [{ kind: 'join', of: [nominal('net', { of: [side] })] }];
    }
  / [将把] what:Objects "绕" "着"? about:Objects "旋转" &[到至] result:Folded { return [{ kind: 'fold', what, about, into: null, ...result }]; }
  / [将把] what:Objects axis:Revolving { return [{ kind: 'revolve', what, axis }]; }
  / axis:Axis ","? what:([将把] @Objects)? FullTurn { return [{ kind: 'revolve', what: what ?? [], axis }]; }

Rolled
  = ([恰正刚] "好")? ("能" / "可" "以"?)? ([卷围做制] "成" / "制作" "成"? / [作做] "为"?) @solid:Described
    side:("的"? "侧面")? &{ return solid.noun === 'cone' || (solid.noun === 'cylinder' && side); }

AlongGeneratrix = "沿" "着"? ("其" / "它的")? "一条"? "母线"

Revolving = @Axis FullTurn

// Null for a side that is not named.
Axis
  = ("绕" "着"? / "以") @(("其" / "它的") "一" "条"? "边" ("所在" "的"? "直线")? { return null; } / Object) ("为" "旋转"? "轴")?

FullTurn = "旋转" ("一周" / "一圈" / "360°") "后"? ([而所] "形成的曲面")?

Hinge = "分别"? @("沿" "着"? @Objects / "以" @Objects "为" ("折痕" / "轴" / "棱"))

Folding
  = ("向上" / "向"? "同" "一"? "侧")? "进行"? ("翻折" / "折起" / "折叠" / "对折" / "折" / "翻转") result:Folded? "后"? { return { into: null, ...result }; }

Folded
  = "成" "一个"? (Picture "的")? "直二面角" Name? { return { angle: degrees('90') }; }
  / "成" "一个"? (Picture "的")? "大小为"? angle:Sum "的"? "二面角" Name? { return { angle }; }
  / [到至成为] (Unlettered / Picture "的"? "位置") { return {}; }
  / [到至成为] (Picture "中"? "的"?)? into:Objects ("的"? "位置" / "处")? { return { into }; }
