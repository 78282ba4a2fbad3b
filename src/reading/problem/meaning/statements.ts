/** Reads the statements of one clause into its context. */
import { isHelper, pointsIn } from '../../../geometry/conditions/mentions';
import { isSolid } from '../../../geometry/conditions/solids';
import { lengthOf } from '../../../geometry/conditions/terms';
import type { Claim, Condition, Term } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import { type Expr, number, power, symbol } from '../../../notation/expr';
import type { Node, Statement, Unit } from '../grammar/syntax';
import type { Asked } from '../types';
import { dihedralAt } from './angles';
import type { Context } from './Context';
import { locate } from './coordinates';
import { combinationOfBoth, isSolidNoun, likeSubject, sentencesIn } from './ellipsis';
import { equate } from './equations';
import { arriveIn, fold, foldedCorners, hasFold } from './folds';
import { relation } from './relations';
import { Resolver } from './resolve';
import { revolve } from './revolving';
import { constant } from './sizes';
import { remove } from './knownSolids';
import { isUnfolded, lettersOf, need, only, type Thing, unreadable } from './things';
import { truncate } from './truncating';
import { operand, unitFactor } from './values';

function put(context: Context, asked: Asked): void {
  context.said.questions = [...context.said.questions, { ...asked, span: context.span }];
}

const unitExpr = (length: string, exponent: number): Expr =>
  exponent === 1 ? symbol(length) : power(symbol(length), number(exponent));

/** A section is picked by points of the drawn figure, so a helper of its plane gets a letter. */
function shown(context: Context, id: PointId): PointId {
  if (!isHelper(id)) return id;
  const letter =
    [...'XYZUW'].find((each) => !context.survey.capitals.has(each) && !context.knows(each)) ?? unreadable();
  context.rename(id, letter);
  return letter;
}

function ask(context: Context, things: Thing[], unit?: Unit | null): void {
  need(things.length > 0);
  context.said.subject = things;
  for (const thing of things) {
    if (thing.kind === 'ofSection') {
      const { measure, through } = thing;
      need(through.every((id) => context.knows(id)) && (!hasFold(context) || !through.some(isHelper)));
      const picks = through.map((id) => shown(context, id));
      const { unit: length } = context.said;
      need(!unit || unit.length === length);
      put(context, { kind: 'section', measure, picks, unit: length && unitExpr(length, measure === 'area' ? 2 : 1) });
      continue;
    }
    const { term, working, power: exponent, constant: isConstant, angle: isAngle } = operand(context, thing);
    need(!isConstant && (!unit || (unit.power === exponent && context.said.unit)));
    const factor = unit && unitFactor(context, unit);
    const converted: Term =
      factor && !factor.equals(1) ? { kind: 'quotient', of: [term, constant(factor).term] } : term;
    const length = unit?.length ?? context.said.unit;
    const isShown = working?.tool !== 'measure' || working.picks.every((id) => !isHelper(id));
    put(context, {
      kind: 'value',
      term: converted,
      unit: isAngle ? symbol('°') : length && exponent > 0 ? unitExpr(length, exponent) : undefined,
      anyUnit: (!unit && exponent > 0 && context.survey.mixesUnits) || undefined,
      working: isShown ? working : undefined,
    });
  }
}

/** Where a point is, as the share of the way along its segment. */
function askPosition(context: Context, id: string): void {
  const on = context.conditions.find((condition) => condition.kind === 'on' && condition.point === id);
  need(on?.kind === 'on' && on.place === 'segment');
  const [from, to] = on.of;
  put(context, {
    kind: 'value',
    term: { kind: 'quotient', of: [lengthOf(from, id), lengthOf(from, to)] },
    position: true,
  });
}

const lettersIn = (node: Node) => (node.kind === 'nominal' ? lettersOf(node.names.join('')) : unreadable());

function mention(resolver: Resolver, nodes: Node[]): void {
  const { context } = resolver;
  if (context.said.mood === 'toFind') return ask(context, resolver.all(nodes));
  for (const node of nodes) arriveIn(context, lettersIn(node));
  const things = resolver.all(nodes);
  // Anything else is the loose end of some list, and no statement.
  const noun = nodes[0].kind === 'nominal' && nodes[0].noun;
  need(
    noun === 'dihedral' ||
      noun === 'polygon' ||
      noun === 'base' ||
      noun === 'axialSection' ||
      noun === 'section' ||
      (nodes[0].kind === 'nominal' && noun === 'circle' && nodes[0].where?.length) ||
      things.every(({ kind }) => kind === 'solid' || kind === 'ball' || (kind === 'net' && noun !== 'net')),
  );
  // What is said of the plane figure after its fold would be taken for the folded one.
  need(!things.some(isUnfolded));
  context.said.subject = things;
}

function foldAsSaid(
  resolver: Resolver,
  { what, about, into, angle: size }: Extract<Statement, { kind: 'fold' }>,
): void {
  const results = into ?? [];
  const dihedrals = fold(resolver.context, resolver.all(what), resolver.all(about), results.map(lettersIn));
  const solids = results.filter(
    (node) => node.kind === 'nominal' && ['pyramid', 'tetrahedron', 'dihedral'].includes(node.noun ?? ''),
  );
  need(results.every((node) => lettersIn(node).length > 0 || solids.includes(node)));
  // Corners that have yet to meet leave an unlettered solid for later.
  resolver.all(solids.filter((node) => lettersIn(node).length > 0 || foldedCorners(resolver.context).length <= 4));
  if (!size) return;
  const [p, a, b, q] = only(dihedrals);
  equate(resolver.context, [dihedralAt(p, a, b, q), ...resolver.all([size])]);
}

const isClaim = (condition: Condition): condition is Claim => condition.kind !== 'fold' && !isSolid(condition);

/** What a statement would add to the conditions becomes a claim to test. */
function claim(context: Context, say: () => void): void {
  const { conditions, points } = context.said;
  say();
  const claims = context.conditions.slice(conditions.length);
  context.said = { ...context.said, conditions, points };
  need(
    claims.length > 0 &&
      claims.every(isClaim) &&
      claims.flatMap((each) => pointsIn(each)).every((id) => context.knows(id)),
  );
  put(context, { kind: 'claim', claims });
}

function state(resolver: Resolver, statement: Statement): void {
  const { context } = resolver;
  switch (statement.kind) {
    case 'relation': {
      const say = () => sentencesIn(statement).forEach((sentence) => relation(resolver, sentence));
      return context.said.mood === 'toProve' && !context.said.described ? claim(context, say) : say();
    }
    case 'mention':
      return mention(resolver, statement.of);
    case 'join':
      context.said.subject = resolver.all(statement.of);
      return;
    case 'ask':
      context.said.mood = 'given';
      return ask(
        context,
        resolver.all(context.solids.length === 2 ? statement.of.map(combinationOfBoth) : statement.of),
        statement.unit,
      );
    case 'askShare': {
      const [part, whole] = statement.of;
      need(statement.of.length === 2);
      return ask(context, resolver.all([{ kind: 'operation', sign: '/', of: [part, likeSubject(whole, part)] }]));
    }
    case 'askPosition':
      return askPosition(context, statement.point);
    case 'askOther':
      context.said.mood = 'given';
      return put(context, { kind: 'outOfReach', why: 'noNumber' });
    case 'remove':
      if (!context.said.pieces) return remove(context, only(resolver.all(statement.of)));
      context.said.subject = resolver.all(
        statement.of.map((node) =>
          node.kind === 'nominal' && isSolidNoun(node) && node.names.length === 0
            ? { ...node, piece: 'cutOff' }
            : unreadable(),
        ),
      );
      return;
    case 'truncate':
      return truncate(context, only(resolver.all(statement.of)));
    case 'coordinates':
      need(context.said.mood === 'given');
      return locate(context, statement.point, resolver.all(statement.of));
    case 'thereIs':
      return context.said.mood === 'toProve' ? state(resolver, { kind: 'exists' }) : undefined;
    case 'exists':
      context.said.mood = 'given';
      return put(context, { kind: 'exists' });
    case 'fold':
      return foldAsSaid(resolver, statement);
    case 'firstPicture':
      return need(!hasFold(context));
    case 'rolled':
      context.said.isRolled = true;
      return;
    case 'revolve':
      return revolve(resolver, statement.what, statement.axis);
    case 'prove':
      context.said.mood = 'toProve';
      return;
    case 'list':
      context.said.mood = 'toFind';
      return;
    case 'suppose':
      // In 求证:若…,则… the end is the claim, which must never be taken as given.
      need(context.said.mood !== 'toProve');
      context.said.mood = 'given';
      return;
    case 'choose':
      // This is about whole parts, and is dealt with where the parts are put together.
      return;
  }
}

/** Throws `UNREADABLE` if the statements have no meaning here. */
export function interpret(context: Context, statements: readonly Statement[]): void {
  const resolver: Resolver = new Resolver(context, (statement) => state(resolver, statement));
  for (const statement of statements) state(resolver, statement);
}
