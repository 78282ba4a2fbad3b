interface Disposable {
  dispose(): void;
}

export type Own = <T extends Disposable>(object: T) => T;

/** Runs `body`, then frees every Skia object that it handed to `own`. A browser never collects them by itself. */
export function scoped<Result>(body: (own: Own) => Result): Result {
  const owned: Disposable[] = [];
  try {
    return body((object) => {
      owned.push(object);
      return object;
    });
  } finally {
    owned.reverse().forEach((object) => object.dispose());
  }
}
