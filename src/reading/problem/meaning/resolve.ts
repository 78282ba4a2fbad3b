/** From phrases to the things that they refer to. What a phrase says on the way is added to the context. */
import type { Node, Nominal, Noun, Statement } from '../grammar/syntax';
import { circlesIn } from './circles';
import type { Context } from './Context';
import { EDGE_NOUNS } from './edges';
import { isSolidNoun, sidesOf, spelledOut } from './ellipsis';
import { equate } from './equations';
import { FACE_NOUNS } from './faces';
import { hasFold, unfolded } from './folds';
import { LINE_NOUNS } from './lines';
import { MEASURE_NOUNS } from './measures';
import { byName, type Meaning } from './names';
import { planeThrough, section } from './planes';
import { POINT_NOUNS } from './points';
import { couples, relate } from './positions';
import { ROUND_NOUNS } from './roundParts';
import { SOLID_NOUNS } from './solids';
import { SPHERE_NOUNS } from './spheres';
import { lettersOf, need, only, type Thing } from './things';
import { letterValue, measured, numberValue, operate } from './values';

const MEANINGS: Record<Noun, Meaning> = {
  ...POINT_NOUNS,
  ...LINE_NOUNS,
  ...EDGE_NOUNS,
  ...FACE_NOUNS,
  ...ROUND_NOUNS,
  ...SOLID_NOUNS,
  ...SPHERE_NOUNS,
  ...MEASURE_NOUNS,
  section,
  sectionBy: (context, node, owners) => section(context, node, [...owners].reverse()),
};

const SIZES: readonly (Noun | undefined)[] = ['height', 'slantHeight', 'generatrix', 'radius', 'diameter', 'width'];

export const isMeasure = ({ noun }: Nominal) => noun !== undefined && noun in MEASURE_NOUNS;

/** Reads phrases. A description before a noun is a statement, so the reader of statements is handed in. */
export class Resolver {
  constructor(
    readonly context: Context,
    private readonly state: (statement: Statement) => void,
  ) {}

  all(nodes: readonly Node[]): Thing[] {
    return (nodes.length > 1 ? spelledOut(nodes) : nodes).flatMap((node) => this.one(node));
  }

  /** `owners` stand in for those of the phrase, where the sentence has said them elsewhere. */
  nominal(node: Nominal, owners = this.all(node.of)): Thing[] {
    const { context } = this;
    const { noun, names, where = [] } = node;
    if (!noun) return names.map((name) => byName(context, name));
    // 原△BCD is the triangle as it lay before the fold.
    if (node.piece === 'whole' && hasFold(context))
      need(
        names.every(
          (name) => unfolded(context, name) !== name || !lettersOf(name).some((id) => context.knows(`_${id}`)),
        ),
      );
    if (node.times) return operate(context, '*', [only(this.one(node.times)), only(owners)]);
    need(!node.mutual || (names.length !== 1 && noun !== 'plane' && noun !== 'face'));
    if ((noun === 'plane' || noun === 'face') && where.length > 0) return [planeThrough(this, node, only(where))];
    const isSize = SIZES.includes(noun) || (isMeasure(node) && noun !== 'angle' && noun !== 'dihedral');
    if (isSize && names.length === 1 && lettersOf(names[0]).length < 2) {
      const things = this.nominal({ ...node, names: [] }, owners);
      equate(context, [only(things), letterValue(context, names[0])]);
      return things;
    }
    need(node.article !== 'another' || isSolidNoun(node) || (noun === 'lateralFace' && names.length > 0));
    if (isMeasure(node) && noun !== 'size' && owners.length >= (noun === 'angleBetween' ? 2 : 1))
      context.said.lastOwner = owners[0];
    if (SIZES.includes(noun)) context.said.lastOwner = undefined;
    if (owners.length > 1) context.said.owners = owners;
    if (node.form === 'vessel') context.said.vessel = true;
    const things = MEANINGS[noun](context, node, node.onto ? [...owners, only(this.all(node.onto))] : owners);
    if (node.mutual) {
      need(node.mutual === 'perpendicular' && things.length === 2);
      relate(context, node.mutual, [things[0], things[1]]);
    }
    if (where.length === 0) return things;
    for (const thing of things) this.describe(thing, where);
    // A description may have given letters to a circle's helpers.
    return things.map((thing) =>
      thing.kind === 'circle' && thing.plane
        ? { ...thing, ...circlesIn(context).find(({ centre }) => centre === thing.centre) }
        : thing,
    );
  }

  private one(node: Node): Thing[] {
    switch (node.kind) {
      case 'nominal': {
        const sides = (node.noun === 'angleBetween' || node.noun === 'distance') && sidesOf(node.of);
        if (!sides) return this.nominal(node);
        return couples(this.all(sides[0]), this.all(sides[1])).flatMap((pair) => this.nominal(node, [...pair]));
      }
      case 'number':
        return [numberValue(this.context, node.text)];
      case 'letter':
        return [letterValue(this.context, node.name)];
      case 'measured':
        return [measured(this.context, only(this.one(node.amount)), node.unit)];
      case 'operation':
        return operate(
          this.context,
          node.sign,
          node.of.some(isSolidNoun) ? this.all(node.of) : node.of.flatMap((part) => this.one(part)),
        );
    }
  }

  /** While a thing is described it is the only topic, so that 边长为2的 is never said of another. */
  private describe(thing: Thing, statements: readonly Statement[]): void {
    const { context } = this;
    for (const each of thing.kind === 'all' ? thing.things : [thing]) {
      context.speakOf(each);
      const { described } = context.said;
      for (const statement of statements) {
        context.said.described = each;
        this.state(statement);
      }
      context.said.described = described;
    }
  }
}
