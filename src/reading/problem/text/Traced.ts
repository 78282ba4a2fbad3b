/** A stretch of the text as it was pasted, in UTF-16 offsets. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export type Replacement = string | ((match: RegExpExecArray) => string);

/** Rewritten text that still knows where each of its characters came from. */
export class Traced {
  private constructor(
    readonly text: string,
    private readonly starts: readonly number[],
    private readonly ends: readonly number[],
  ) {}

  static of(text: string): Traced {
    const starts = text.split('').map((_, at) => at);
    const ends = starts.map((at) => at + 1);
    return new Traced(text, starts, ends);
  }

  /** The pattern is global, and matches no empty text. What is put in stands for the whole of what it replaces. */
  replace(pattern: RegExp, replacement: Replacement): Traced {
    pattern.lastIndex = 0;
    let match = pattern.exec(this.text);
    if (!match) return this;
    const starts: number[] = [];
    const ends: number[] = [];
    let text = '';
    let done = 0;
    const keepUpTo = (end: number) => {
      text += this.text.slice(done, end);
      for (; done < end; done++) {
        starts.push(this.starts[done]);
        ends.push(this.ends[done]);
      }
    };
    for (; match; match = pattern.exec(this.text)) {
      keepUpTo(match.index);
      done += match[0].length;
      const put = typeof replacement === 'string' ? replacement : replacement(match);
      text += put;
      for (let i = 0; i < put.length; i++) {
        starts.push(this.starts[match.index]);
        ends.push(this.ends[done - 1]);
      }
    }
    keepUpTo(this.text.length);
    return new Traced(text, starts, ends);
  }

  /** What has become of a span. */
  within({ start, end }: Span): string {
    const from = this.starts.findIndex((at) => at >= start);
    const to = this.starts.findIndex((at) => at >= end);
    return from < 0 ? '' : this.text.slice(from, to < 0 ? undefined : to);
  }

  /** Where the characters from `start` up to `end` stood at first. */
  origin(start: number, end: number): Span {
    return { start: this.starts[start], end: this.ends[end - 1] };
  }
}
