import type { Condition } from '../../geometry/conditions/types';
import { ok } from '../../notation/phrase';
import { answerQuestion, conditionsOf } from '../../reading/problem/answer';
import type { Answer, Part, Question, Reading, Span } from '../../reading/problem/types';
import { build, solutionOf } from '../../state/built';
import type { Built } from '../../state/scene';
import { buildMost, withMovablePoints } from './figure';

/** A stored condition comes back with its fields in another order. */
const keyOf = (condition: Condition): string =>
  JSON.stringify(condition, (_, value) =>
    value?.constructor === Object
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
      : value,
  );

function without(conditions: readonly Condition[], others: readonly Condition[]): Condition[] {
  const keys = new Set(others.map(keyOf));
  return conditions.filter((condition) => !keys.has(keyOf(condition)));
}

/** What the user has added to a part's conditions, and taken from them, on the way to the scene's. */
function changesTo(part: Part, { conditions }: Built) {
  const stated = withMovablePoints(part).conditions;
  // One that is missing may have been left out because it clashes, and then it still counts.
  const drawn = without(stated, conditions).length > 0 ? buildMost(stated) : null;
  return { added: without(conditions, stated), removed: drawn?.ok ? without(drawn.value.conditions, conditions) : [] };
}

/** A problem's parts under the user's changes to its conditions. Each is solved when it is first asked about. */
export class Answers {
  readonly parts: Part[];
  /** The index of the part whose figure the scene has. */
  readonly shown: number;
  readonly isAmended: boolean;
  private readonly figures = new Map<Part, ReturnType<typeof build>>();
  private readonly found = new Map<Part, Map<Question, Answer>>();

  constructor({ parts }: Reading, built: Built, shown = 0) {
    this.shown = Math.min(shown, parts.length - 1);
    const { added, removed } = changesTo(parts[this.shown], built);
    this.isAmended = added.length + removed.length > 0;
    this.parts = parts.map((part) => {
      if (!this.isAmended) return part;
      const kept = without(conditionsOf(part), [...removed, ...added]);
      const stated = part.conditions.filter(({ condition }) => kept.includes(condition));
      return { ...part, conditions: [...stated, ...added.map((condition) => ({ condition }))] };
    });
    if (without(conditionsOf(this.part), built.conditions).length === 0) this.figures.set(this.part, ok(built));
  }

  get part(): Part {
    return this.parts[this.shown];
  }

  /** The shown part, and the others that state nothing more, so that its figure is theirs too. */
  partsOfFigure(): Part[] {
    return this.parts.filter((part) => without(conditionsOf(part), conditionsOf(this.part)).length === 0);
  }

  /** With all its conditions, which the one on screen may lack. */
  figureOf(part: Part): ReturnType<typeof build> {
    if (!this.figures.has(part)) this.figures.set(part, build(conditionsOf(part)));
    return this.figures.get(part)!;
  }

  answer(part: Part, question: Question): Answer {
    const known = this.found.get(part) ?? new Map<Question, Answer>();
    this.found.set(part, known);
    if (!known.has(question)) {
      const built = isAnswerable(part, question) ? this.figureOf(part) : undefined;
      known.set(question, answerQuestion(part, question, built?.ok ? ok(solutionOf(built.value)) : built));
    }
    return known.get(question)!;
  }

  /** The words of the shown part that cannot all be true. */
  clash(): Span[] {
    const built = this.figureOf(this.part);
    const spans = built.ok ? [] : built.clashing().flatMap((index) => this.part.conditions[index].span ?? []);
    return [...new Map(spans.map((span) => [span.start, span])).values()];
  }

  sourceOf(condition: Condition): Span | undefined {
    return this.part.conditions.find((stated) => keyOf(stated.condition) === keyOf(condition))?.span;
  }
}

/** False where the text alone shows that there will be no answer. */
export const isAnswerable = (part: Part, { kind }: Question): boolean =>
  kind !== 'unread' && kind !== 'outOfReach' && part.unread.length === 0;
