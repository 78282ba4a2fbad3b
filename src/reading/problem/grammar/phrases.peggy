// Noun phrases. Each rule gives a list of nodes, unless its name is singular and it is no `Term`.

And = "、" / "," / "和" / "与" / "以及" / "及"

Terms
  = first:Term rest:(And @Term)* steps:Combination* { return chain([first, ...rest].flat(), steps.flat()); }

// What is made of several quantities: 之比.
Combination
  = [之的]? "比" "值"? "的值"? &(Is / "□" / !.) { return operation(':'); }
  / [之的] "差" { return [operation('-'), operation('abs')]; }
  / ("之和" / "的"? "总和" / "的和" / [一总] "共" &(Is / [0-9]) / "和" &(Is / !.)) { return operation('+'); }

Term
  = !([a-z] And [a-z] "所成") amount:Amount ("的" ("值" / "大小"))? { return [amount]; }
  / owners:Located to:(("到" / "距" "离"?) @Located &("之间"? "的"? "距离"))? steps:(Measure / Function)* {
      if (!to) return chain(owners, steps);
      return chain(owners.flatMap((one) => to.map((other) => ({ ...steps[0], of: [one, other] }))), steps.slice(1));
    }
  / !"的" article:Article? first:Measure steps:Function* { return chain([], [{ ...first, ...article }, ...steps]); }

// Things, or the points that they fix: AB,CD的中点M,N.
Located
  = owners:Objects step:(point:Location names:Points? { return { ...point, names: names ?? [] }; } / CommonLine)? {
      return step ? chain(owners, [step]) : owners;
    }

CommonLine = "的"? "交线" name:OwnName? { return nominal('commonLine', { names: name ? [name] : [] }); }

Location
  = "边"? "上"? "的"? "中点" { return nominal('midpoint'); }
  / "的"? noun:Centre { return nominal(noun); }
  / "关于" mirror:Object "的"? "对称" "的"? "点" { return nominal('reflection', { onto: [mirror] }); }
  / "的"? "交点" { return nominal('crossing'); }
  / "在" onto:Objects [上内]? "的"? "正"? [射投] "影" "点"? { return nominal('projection', { onto }); }
  / "上"? "的"? ([一两] "个")? near:Near? "一个"? count:Count "等"? "分点" remark:("," @Near)? {
      return nominal('divider', { near: near ?? remark, count });
    }
  / "边"? place:[上内外] "部"? Anyhow* "点" { return nominal({ 上: 'pointOn', 内: 'pointIn', 外: 'pointOff' }[place]); }

Near = "靠" "近"? @Points ("一"? [端侧] / "处")? "的"?

Anyhow
  = Elsewhere / "任意" / "不同" / "除" ("端点" / Points) "以"? "外" / [的任某个动定] / Count

Objects = first:Object rest:(and:And next:Object !NoObject { return and === '与' ? { ...next, opposed: true } : next; })* (Count "个"? "点")? { return [first, ...rest]; }

// After these a name belongs to a formula.
NoObject = [+*/^·]

// A path from an owner to its part: 圆锥的底面圆O的直径AB.
Object
  = first:(Described / name:Name "点"? { return lettered(name); } / name:$[αβγlmn] { return named(name); })
    steps:(Possessive? @Part)|0..5| { return chain([first], steps)[0]; }

Possessive = "所在" "的"? / "的" / "边"? "上的" &("高" / "中线")

Part
  = "截" "得"? cut:Described ball:("的"? &("外接球" / "内切球") @Plain)? "的球面"? CutFace name:OwnName? {
      return nominal('section', { onto: chain([cut], ball ? [ball] : []), names: name ? [name] : [] });
    }
  / "被" plane:Described "所"? "截" CutFace { return nominal('sectionBy', { onto: [plane] }); }
  / !(Count "个"? "点" / "点" / "边" [上的中] / "交线" / Centre) @Described / "内" "半径"? "最大的球" { return nominal('largestSphere'); }

CutFace = ("所"? "得" "到"? "的"? / "的") ("截面" ("圆" / "图形" / "多边形")? / "圆" ("面" !"积")?)

Described
  = ([过从] / "相"? "交于")? "同"? "一" "个"? "顶点" ("上" / "处" / "出发")? "的三条棱" { return nominal('cornerEdges'); }
  / "以" points:Points "为顶点的" (Count / "多") "面体" { return nominal('polyhedron', { names: [points.join('')] }); }
  / ("共顶点" / "过"? "同"? "一" "个"? "顶点" / "相邻")? "的"? "三个" "侧"? "面" &"的面积分别" { return nominal('cornerFaces'); }
  / "其余" "的"? ("各" "条"? / Count "条")? "棱" { return nominal('otherEdges'); }
  / "以" centre:OnePoint "为球心" [,、]? "以"? size:Sum "长"? "为半径的球" {
      return nominal('sphere', { names: [centre], where: [relation([nominal('radius')], '=', [size])] });
    }
  / "以" near:OnePoint "为" [端顶] "点的三条棱" { return nominal('cornerEdges', { near: [near] }); }
  / &[\u4e00-\u9fff△∠→R0-9] (!Stop / &([与和] [它其之] "等底" / "相邻" / Mutually)) @(
      before:Article? where:Modifier|0..2| !{ return where.length > 0 && before?.quantity; } after:Article? mutual:Mutually? head:Head name:OwnName? {
        const article = (where.length > 0 || mutual === 'congruent') && before?.article === 'every' ? after : { ...after, ...before };
        return { ...head, names: name ? [name] : head.names, ...article, mutual, where: [...(head.where ?? []), ...where.flat()] };
      }
    / Plain
  )

Mutually = ("互相" / "相互") "垂直的" { return 'perpendicular'; } / "全等的" { return 'congruent'; }

// No noun phrase starts with one of these, so nothing need be tried.
Stop = [为是的在与和且均都分于到时之相互]

Plain = article:Article? head:Head name:OwnName? { return { ...head, names: name ? [name] : head.names, ...article }; }

OwnName = Name / $([αβγlmnrha-c] [0-9]? ![a-z])

Article
  = "这"? "甲、乙"? "两" "个"? &SolidNoun { return { article: 'both' }; }
  / ("所"? "截" [去掉] "的"? "小"? / "所"? "截"? "得" "到"? "的"? "小" / "小") &SolidNoun { return { article: 'the', piece: 'cutOff' }; }
  / "所"? ("截"? "得" "到"? / [形围做卷] "成") "的"? &(SolidNoun / "截面" / "圆") { return { article: 'the', piece: 'made' }; }
  / ("原" ("来" "的"?)? / "如"? FirstPicture "所示"? "中"? "的") { return { article: 'the', piece: 'whole' }; }
  / ("所有" "的"? / [各每] [条个]?) { return { article: 'every' }; }
  / !("两个底面" [^,分]|0..6| "分别") quantity:(("十二" / "12") { return 12; } / [2-9] { return Number(text()); } / !"一" @Count) ([条个] / &("边" !"形" / "点" / "平行"? "平面" / "异面"? "直线")) {
      return { article: 'every', quantity };
    }
  / ("该" / "此" / "这" [个条块根段堆张]? / "上述" / Picture "中"? "的" / [翻折] [折叠起] "后的") { return { article: 'the' }; }
  / "另一" [个条]? { return { article: 'another' }; }
  / ("同一" "个"? / "某" "个"? / "一" [个条块根只段张]?) { return { article: 'a' }; }

// A description before its noun: 底面半径为2,母线长为4的.
Modifier
  = first:Property rest:(("," "且"? / [、且])? @Property)|0..3| "的" { return [first, ...rest]; }
  / "以" corner:Object "为直角的" { return [relation([corner], '=', [degrees('90')])]; }
  / "以" names:Objects "为" role:Plain "的" { return [relation(names, 'be', [role])]; }
  / [与和] [它其之] "等底等高的" { return [relation([nominal('they')], 'sameBaseAndHeight', [])]; }
  / "由" object:Bare|2..3, And| (Count "点")? "所"? "确定的" { return [relation(null, 'through', object)]; }
  / predicates:Passing "的" { return [{ kind: 'relation', subject: null, predicates }]; }

// 过点A且与PC垂直.
Passing
  = "经"? "过" !"轴" object:Waypoint|1..4, And !(Bare Position)|
    // In 过AB,CD的中点 the last words may be said of both.
    !{ return object.some(({ of }) => of.length > 0) && object.some(({ of, names }) => of.length === 0 && !/^[A-Z][\d′]*$/.test(names[0] ?? '')); }
    (Count "个"? "点")? more:(","? [且并]? @Direction)* {
      return [{ verb: 'through', object }, ...more];
    }

// 棱AB的中点E, 正方体的顶点A.
Waypoint
  = owner:(Plain / name:Name { return lettered(name); })
    step:("的"? noun:("中点" { return 'midpoint'; } / "顶点" &Point { return 'vertex'; } / Centre) name:Point? { return nominal(noun, { names: name ? [name] : [] }); })? {
      return step ? { ...step, of: [owner] } : owner;
    }

Direction
  = [与和] object:Bare|1..2, And| [都均]? verb:Position { return { verb, object }; }
  / verb:Position "于" object:Bare|1..2, And| { return { verb, object }; }

Position = "垂直" { return 'perpendicular'; } / "平行" { return 'parallel'; }

Bare = Plain / name:Name { return named(name); }

Property
  = subject:Attribute|1..3, And| (&[均都分依相] / &{ return subject.length === 1; }) manner:Adverbs predicate:(
      (Is / &[0-9√(]) !(Point Point) object:Sum|1..3, And !"∠"| { return { verb: 'be', object }; }
    / Is where:(@Size "的")? &Polygon shape:Plain { return { verb: 'be', object: [{ ...shape, where: where ? [where] : [] }] }; }
    / "在" object:Plain "的球面"? "上" { return { verb: 'on', object: [object] }; }
    / "垂直" &"的" { return { verb: 'perpendicular', object: [] }; }
    / "相等" { return { verb: 'same', object: [] }; }
    / "垂直" "于"? object:Plain { return { verb: 'perpendicular', object: [object] }; }
  ) { return { kind: 'relation', subject, predicates: [{ ...predicate, manner }] }; }
  / &"∠" corner:Factor "=" size:Sum { return relation([corner], '=', [size]); }

Size = subject:Attribute Is amount:Sum { return relation([subject], 'be', [amount]); }

Attribute
  = article:Article? parts:PartNoun|0..3| measure:Measure? &{ return parts.length > 0 || measure; } {
      return chain([], [...parts.map((noun) => nominal(noun, article)), ...(measure ? [measure] : [])])[0];
    }

Measure = ("彼此" / "两两")? ("之间" / "间")? "的"? measure:MeasureNoun name:$(Letter / [SVRL] [0-9]? ![A-Z_])? ([SV] "_‹" [^›]+ "›")? { return { ...measure, names: name ? [name] : [] }; }

// What is made of one quantity: 的正弦值.
Function
  = "的"? sign:("正弦" { return 'sin'; } / "余弦" { return 'cos'; } / "正切" { return 'tan'; }) "值"? { return operation(sign); }
  / "的绝对值" { return operation('abs'); }
  / "的"? ("平面角" / "大小" / "度数" / "值") name:$[αβθφ]? { return nominal('size', { names: name ? [name] : [] }); }
  / "的一半" { return nominal('size', { times: number('1/2') }); }
  / "的" factor:(Constant / count:Count &"倍" { return number(String(count)); }) "倍"? { return nominal('size', { times: factor }); }

Name = $(Point+ ("-" Point+)|0..2|)
Point = $([A-Z] [0-9]? "′"*)
OnePoint = ("顶点" / "点")? @Point ![A-Z] "点"?
Points = @OnePoint|1.., And| (Count "点")?

Count = digit:[一二两三四五六七八] { return digit === '两' ? 2 : '一二三四五六七八'.indexOf(digit) + 1; }
