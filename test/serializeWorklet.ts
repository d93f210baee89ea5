interface Worklet {
  __initData?: { code: string };
  __closure: object;
}

/**
 * Returns a JavaScript expression that rebuilds `value` as the worklet runtime does: each function from its
 * code string, bound to a copy of its closure. It throws for a value that the runtime cannot copy.
 */
export function serializeWorklet(value: unknown): string {
  if (typeof value === 'function') {
    const { __initData: initData, __closure: closure } = value as unknown as Worklet;
    if (!initData) throw new TypeError(`Function ${value.name} is not a worklet`);
    const code = JSON.stringify(`(${initData.code}\n)`);
    return `(self => (self._recur = (0, eval)(${code}).bind(self)))({ __closure: ${serializeWorklet(closure)} })`;
  }
  if (Array.isArray(value)) return `[${value.map(serializeWorklet).join(',')}]`;
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (Object.getPrototypeOf(value) !== Object.prototype) {
    throw new TypeError(`An instance of ${value.constructor.name} cannot be copied to a worklet runtime`);
  }
  return `{${Object.entries(value)
    .map(([key, entry]) => `${JSON.stringify(key)}:${serializeWorklet(entry)}`)
    .join(',')}}`;
}
