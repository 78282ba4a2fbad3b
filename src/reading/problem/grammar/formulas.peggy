// Formulas. A run of figures, roots and π is left whole for the reader of the size fields.

// A formula that is more than a name.
Amount
  = ("实数" / "常数" / "角" &[θαβφ])? &[0-9A-Za-zα-ω√(|<∠→向.二三四五六七八九十-] first:Sum rest:(":" @Sum)*
    &{ return rest.length > 0 || (first.kind === 'nominal' ? first.of.length > 0 : !/^[αβγl]$/.test(first.name)); } {
      return rest.length > 0 ? operation(':', first, ...rest) : first;
    }

Sum
  = minus:"-"? first:Product rest:([+-] Product)* {
      return rest.reduce((sum, [sign, term]) => operation(sign, sum, term), minus ? operation('negative', first) : first);
    }

Product
  = first:Run rest:([*·/] Run)* unit:(Unit / [°度] { return 'degree'; })? {
      const amount = rest.reduce((left, [sign, right]) => operation(sign, left, right), first);
      return unit ? { kind: 'measured', amount, unit } : amount;
    }

// Factors side by side: 2√3AB.
Run = first:Power rest:(!Unit ![0-9|] @Power / &{ return first.kind === 'number'; } @Bars)* { return rest.reduce((left, right) => operation('*', left, right), first); }

Power = base:Factor power:("^" @[23] ![0-9] !{ return /\D/.test(base.text ?? ''); })? { return power ? operation(power === '2' ? 'square' : 'cube', base) : base; }

Factor
  = Constant
  / "(" @Sum ")"
  / Bars
  / "<" &[→a-z] first:Sum "," second:Sum ">" { return nominal('angleBetween', { of: [first, second] }); }
  / "√" body:Factor { return operation('sqrt', body); }
  / &[asct] sign:$("arc"? ("sin" / "cos" / "tan")) angle:Argument mark:"°"? !("/" [0-9]) {
      return operation(sign, mark ? { kind: 'measured', amount: angle, unit: 'degree' } : angle);
    }
  / &[sct] sign:$("sin" / "cos" / "tan") "^2" ![0-9] angle:Factor !("/" [0-9] / "°") { return operation('square', operation(sign, angle)); }
  / "∠" name:$Point+ { return nominal('angle', { names: [name] }); }
  / ("向量" "→"? / "→") name:$(Point|2| / [a-z]) { return nominal('vector', { names: [name] }); }
  / letter:[SV] "_"? owner:[甲乙] { return { kind: 'letter', name: letter + owner }; }
  / "S" of:("_‹" @Bare "›" / &"△" @Plain) { return nominal('area', { of: [of] }); }
  / "V_‹" of:(Plain / name:Name { return lettered(name); }) "›" { return nominal('volume', { of: [of] }); }
  / !(Point+ "-" (Point|3| / Point+ "-") / "Rt") name:$Point+ { return named(name); }
  / name:Letter { return { kind: 'letter', name }; }

Argument = first:Factor angle:(&{ return first.kind === 'number'; } !("sin" / "cos" / "tan") @Factor)? {
    return angle ? operation('*', first, angle) : first;
  }

Bars = "|" !"|" body:Sum "|" { return operation('bars', body); }

Letter = $([a-zαβγθφλμ] [0-9]?)

Constant = (Numeral+ ("/" Numeral+)* / Spoken) { return number(text()); }

Numeral = ("π^2" / [0-9.π])+ ("分之" &Numeral)? / "√" (Numeral / Figures) / "(" "-"? Numeral ([+*/-]? Numeral)* ")"

Spoken = Figures "分之" (Figures / Numeral)+
Figures = [一二三四五六七八九十]+

Unit
  = "毫升" { return { length: 'cm', power: 3 }; }
  / "m" [lL] { return { length: 'cm', power: 3 }; }
  / ("升" / "L" ![A-Z]) { return { length: 'dm', power: 3 }; }
  / length:$([cdkm] "m" / "m") power:("^"? @[23])? { return { length, power: Number(power ?? 1) }; }
  / power:(@[平立] "方")? prefix:[毫厘分千]? "米" {
      return { length: { 毫: 'mm', 厘: 'cm', 分: 'dm', 千: 'km' }[prefix] ?? 'm', power: { 平: 2, 立: 3 }[power] ?? 1 };
    }
