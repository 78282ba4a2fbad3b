/** From a problem's text to its parts, each with its conditions and questions. */
import { isHelper } from '../../geometry/conditions/mentions';
import type { Pair } from '../../geometry/conditions/types';
import { number } from '../../notation/expr';
import { failure, ok, phrase, type Result } from '../../notation/phrase';
import { ClauseReader, type Progress } from './ClauseReader';
import { NOTHING_SAID } from './meaning/Context';
import { type Survey, surveyOf } from './meaning/survey';
import { lettersOf, sameSet } from './meaning/things';
import { withoutLayout, withoutMarkup } from './text/normalise';
import { type Offer, ordinalOf, outline, type Section, type Stretch } from './text/outline';
import { type Amendments, MAX_PROBLEM_LENGTH, type OutOfReach, type Part, type Question, type Reading } from './types';

/** Words that give away why a clause was not understood. */
const TELLTALES: readonly [OutOfReach, RegExp][] = [
  ['threeViews', /[三正主侧左俯]视图/],
  ['extremum', /最[大小短长值多少]|范围|至[多少]/],
  ['wordProblem', /水[面深位中]|[倒放注浸投]入|[熔铸锻][造成铸]|[削切拼锯]成|挖[去掉]|[千]?克|吨|元|需要|溢出|无盖/],
];

const MOST_OFFERS = 4;
const INHERITS = /在第?(\([^)]+\))问?的?(?:条件|前提)下/;

function choices<Item>(items: readonly Item[], count: number): Item[][] {
  if (count === 0) return [[]];
  return items.flatMap((item, index) => choices(items.slice(index + 1), count - 1).map((rest) => [item, ...rest]));
}

interface Branch {
  label: string;
  chosen?: true;
  progress: Progress;
}

/** The parts that a section ends in, each read on top of what leads to it. */
function branches(
  reader: ClauseReader,
  text: string,
  section: Section,
  before: Progress,
  offers: readonly Offer[],
): Branch[] {
  const read = (stretches: readonly Stretch[], start: Progress) =>
    stretches.reduce((progress, stretch) => reader.read(stretch, progress), start);
  const own = read(section.body, { ...before, choose: undefined });
  const offered = own.choose ? choices(offers.slice(0, MOST_OFFERS), own.choose) : [];
  return (offered.length > 0 ? offered : [[]]).flatMap((chosen) => {
    const progress = read(chosen, own);
    const found: Branch[] = section.sections.length === 0 ? [{ label: section.label, progress }] : [];
    for (const inner of section.sections) {
      const inherited = INHERITS.exec(text.slice(inner.body[0].from, inner.body[0].to))?.[1];
      const source = inherited ? found.find(({ label }) => ordinalOf(label) === ordinalOf(inherited)) : undefined;
      const start = source?.progress ?? progress;
      const said = {
        ...start.said,
        mood: progress.said.mood,
        inner: found.at(-1)?.progress.said.inner ?? start.said.inner,
        questions: found.length === 0 ? progress.said.questions : [],
      };
      const { suppositions } = progress;
      found.push(...branches(reader, text, inner, { ...start, said, suppositions }, chosen.length > 0 ? [] : offers));
    }
    const marks = chosen.map(({ label }) => label).join('');
    return marks ? found.map((branch): Branch => ({ ...branch, label: branch.label + marks, chosen: true })) : found;
  });
}

const distinct = <Ids extends readonly string[]>(lists: readonly Ids[]): Ids[] =>
  lists.filter((ids, index) => lists.findIndex((other) => sameSet(ids, other)) === index);

const segmentsIn = (text: string): Pair[] =>
  (text.match(/[A-Z][A-Z\d′-]*/g) ?? [])
    .map(lettersOf)
    .flatMap(([from, to, third]): Pair[] => (to && to !== from && !third ? [[from, to]] : []));

function partOf({ label, chosen, progress: { said, unread, suppositions } }: Branch, survey: Survey): Part {
  const why = TELLTALES.find(([, words]) => unread.some(({ text }) => words.test(text)))?.[0];
  const isDrawn = (ids: readonly string[]) => ids.every((id) => said.points.includes(id) && !isHelper(id));
  // The lines whose sum is to be least are still worth watching.
  const watched = why === 'extremum' ? unread.flatMap(({ text }) => segmentsIn(text)) : [];
  return {
    label,
    chosen,
    conditions: [...said.conditions],
    questions: said.questions.map((question): Question =>
      why && question.kind === 'unread' ? { kind: 'outOfReach', why, span: question.span } : question,
    ),
    suppositions,
    includesEnds: survey.includesEnds,
    unread: unread.map(({ span }) => span),
    outOfReach: why,
    segments: distinct([...said.segments, ...watched].filter(isDrawn)),
    polygons: distinct(said.polygons.filter(isDrawn)),
  };
}

export function readProblem(pasted: string, amendments: Amendments = {}): Result<Reading, 'tooLong'> {
  if (pasted.length > MAX_PROBLEM_LENGTH) {
    return failure('tooLong', phrase('reading.tooLong', { limit: number(MAX_PROBLEM_LENGTH) }));
  }
  const whole = withoutMarkup(pasted);
  const traced = withoutLayout(whole);
  const survey = surveyOf(traced.text, whole.text);
  const reader = new ClauseReader(traced, survey, amendments.aside ?? []);
  const { stem, offers } = outline(traced.text);
  const found = branches(reader, traced.text, stem, { said: NOTHING_SAID, unread: [], suppositions: [] }, offers);
  return ok({
    clauses: [...reader.clauses.values()].sort((a, b) => a.span.start - b.span.start),
    parts: found.map((branch) => partOf(branch, survey)),
  });
}
