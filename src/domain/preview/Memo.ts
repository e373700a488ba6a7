type Results = Map<string, {input: string; result: unknown}>;

/** Keeps the work of the last refresh for the next, and nothing older. */
export class Memo {
  private current: Results = new Map();
  private previous: Results = new Map();

  startRefresh() {
    this.previous = this.current;
    this.current = new Map();
  }

  readonly remember = <Result>(
    key: string,
    input: string,
    work: () => Result,
  ) => {
    const known = this.current.get(key) ?? this.previous.get(key);
    const result = known?.input === input ? (known.result as Result) : work();
    this.current.set(key, {input, result});
    return result;
  };
}
