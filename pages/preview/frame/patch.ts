type Call = (...args: unknown[]) => unknown;

/** Wraps a method. A proxy keeps its name, its length and its native look. */
export function patchMethod<Owner extends object>(
  owner: Owner,
  name: keyof Owner & string,
  wrapper: (native: Call, args: unknown[], self: Owner) => unknown,
) {
  const method: unknown = owner[name];
  if (typeof method === 'function') {
    const apply = (_method: unknown, self: Owner, args: unknown[]) =>
      wrapper((...given) => Reflect.apply(method, self, given), args, self);
    Reflect.set(owner, name, new Proxy(method, {apply}));
  }
}

export function patchConstructor(
  name: 'Audio' | 'FontFace' | 'Request' | 'Worker',
  wrapper: (native: (...args: unknown[]) => object, args: unknown[]) => object,
) {
  const patched = new Proxy(window[name], {
    construct: (native, args, subclass) =>
      wrapper((...given) => Reflect.construct(native, given, subclass), args),
  });
  Reflect.set(window, name, patched);
}

interface PropertyPatch<Owner> {
  get?(native: () => unknown, self: Owner): unknown;
  set?(value: unknown, self: Owner): void;
}

export function patchProperty<Owner extends object>(
  owner: Owner,
  name: string,
  {get, set}: PropertyPatch<Owner>,
) {
  const native = Object.getOwnPropertyDescriptor(owner, name);
  Object.defineProperty(owner, name, {
    ...native,
    ...(get && {
      get(this: Owner) {
        return get(() => native?.get?.call(this), this);
      },
    }),
    ...(set && {
      set(this: Owner, value: unknown) {
        set(value, this);
      },
    }),
  });
}
